export { CreateBackupScreen as default } from "@/components/backup/create-screen";
