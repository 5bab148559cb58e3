import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Sheet } from "@/domain/spreadsheet/sheet";
import type { CustomerImport } from "@/hooks/use-customer-import";
import { RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { ScreenScrollView } from "../../ui/screen";
import { ImportErrorBanner } from "./import-error-banner";
import { buildSampleText } from "./sample-text";
import { StepIntro } from "./step-intro";

export function SheetStep({ flow, sheets }: { flow: CustomerImport; sheets: Sheet[] }): ReactElement {
  const { t } = useTranslation("customers");
  return (
    <ScreenScrollView>
      <StepIntro icon="albums" tone="success" title={t("import.sheet.title")} message={t("import.sheet.message")} />
      <ImportErrorBanner error={flow.error} />
      <RowGroup>
        {sheets.map((sheet) => (
          <Row
            key={sheet.name}
            icon="grid"
            iconTone="success"
            title={sheet.name ?? ""}
            subtitle={buildSampleText(sheet.rows.slice(0, 2).flatMap((row) => row.cells))}
            onPress={() => flow.selectSheet(sheet)}
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}
