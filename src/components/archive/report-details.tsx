import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "@/domain/language";
import type { Report } from "@/domain/report";
import { useFormatter } from "@/hooks/use-language";
import { RowGroup } from "../ui/card";
import { Chip } from "../ui/chip";
import { Row } from "../ui/row";

interface ReportDetailsProps {
  report: Report;
  /** Undefined while the file's hash is being checked. */
  isFileIntact: boolean | undefined;
}

export function ReportDetails({ report, isFileIntact }: ReportDetailsProps): ReactElement {
  const { t } = useTranslation(["archive", "common"]);
  const { formatByteLength, formatDateTime } = useFormatter();
  const pageCount = t("common:counts.pages", { count: report.pageCount });

  return (
    <RowGroup>
      <Row
        title={t("details.report")}
        value={`${report.reportNumber} · ${pageCount} · ${formatByteLength(report.byteLength)}`}
      />
      {!!report.customerName && <Row title={t("details.customer")} value={report.customerName} />}
      {!!report.signerName && <Row title={t("details.signedBy")} value={report.signerName} />}
      {report.acceptedAt ? (
        <Row
          title={t(report.type === "handover" ? "details.accepted" : "details.confirmed")}
          value={formatDateTime(report.acceptedAt)}
        />
      ) : (
        <Row title={t("details.finalised")} value={formatDateTime(report.finalisedAt)} />
      )}
      <Row title={t("details.format")} value={`${report.paper} · ${LANGUAGE_NAMES[report.docLang]}`} />
      {isFileIntact !== false && (
        <Row
          title={t("details.file")}
          value={isFileIntact ? null : t("file.checking")}
          trailing={isFileIntact && <Chip tone="success" icon="shield-checkmark" label={t("file.unchanged")} />}
        />
      )}
    </RowGroup>
  );
}
