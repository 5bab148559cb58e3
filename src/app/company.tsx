export { CompanyScreen as default } from "@/components/settings/company-screen";
