import type { ReactElement } from "react";
import { OpenScreen } from "@/components/backup/open-screen";

export default function ImportPackageRoute(): ReactElement {
  return <OpenScreen expectedKind="package" />;
}
