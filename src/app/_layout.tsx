export { RootErrorBoundary as ErrorBoundary, RootStack as default } from "@/components/app/root-stack";
