import type { ReactElement } from "react";
import { useErrorMessage } from "@/hooks/use-language";
import { Banner } from "./banner";

/** Shows the message of `error`, or nothing without one. */
export function ErrorBanner({ error }: { error: Error | null | undefined }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="danger" icon="alert-circle" title={getErrorMessage(error)} /> : null;
}
