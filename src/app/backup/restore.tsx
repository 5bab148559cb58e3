import type { ReactElement } from "react";
import { OpenScreen } from "@/components/backup/open-screen";

export default function RestoreRoute(): ReactElement {
  return <OpenScreen expectedKind="backup" />;
}
