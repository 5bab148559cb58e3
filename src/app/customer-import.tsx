export { CustomerImportScreen as default } from "@/components/customers/import/customer-import-screen";
