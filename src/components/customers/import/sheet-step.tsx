import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Sheet } from "@/domain/spreadsheet/sheet";
import type { CustomerImport } from "@/hooks/use-customer-import";
import { RowGroup } from "../../ui/card";
import { ErrorBanner } from "../../ui/error-banner";
import { Row } from "../../ui/row";
import { ScreenScrollView } from "../../ui/screen";
import { StepHero } from "../../ui/step-hero";
import { buildSampleText } from "./sample-text";

export function SheetStep({ flow, sheets }: { flow: CustomerImport; sheets: Sheet[] }): ReactElement {
  const { t } = useTranslation("customers");
  return (
    <ScreenScrollView>
      <StepHero icon="albums" tone="success" title={t("import.sheet.title")} message={t("import.sheet.message")} />
      <ErrorBanner error={flow.error} />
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
