import type { ReactElement } from "react";
import { useFormatter } from "@/hooks/use-language";
import type { ContainerFile } from "@/services/backup/container-file";
import { Card } from "../ui/card";
import { Row } from "../ui/row";

export function ContainerFileCard({ file }: { file: ContainerFile }): ReactElement {
  const { formatByteLength } = useFormatter();
  return (
    <Card className="py-1">
      <Row
        icon="document-lock"
        iconTone="success"
        title={file.fileName.replace(/\.jobseal$/, "")}
        subtitle={`.jobseal · ${formatByteLength(file.byteLength)}`}
      />
    </Card>
  );
}
