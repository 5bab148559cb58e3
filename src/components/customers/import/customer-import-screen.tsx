import { usePreventRemove } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "@/hooks/navigation";
import { useCustomerImport, type CustomerImport } from "@/hooks/use-customer-import";
import { Screen } from "../../ui/screen";
import { ScreenHeader } from "../../ui/screen-header";
import { EncodingStep } from "./encoding-step";
import { FileStep } from "./file-step";
import { MappingStep } from "./mapping-step";
import { PreviewStep } from "./preview-step";
import { ResultStep } from "./result-step";
import { SheetStep } from "./sheet-step";

function CurrentStep({ flow }: { flow: CustomerImport }): ReactElement {
  const { step } = flow;
  switch (step.type) {
    case "file":
      return <FileStep flow={flow} />;
    case "encoding":
      return <EncodingStep flow={flow} bytes={step.bytes} samples={step.samples} />;
    case "sheet":
      return <SheetStep flow={flow} sheets={step.sheets} />;
    case "mapping":
      return <MappingStep flow={flow} table={step.table} />;
    case "preview":
      return <PreviewStep flow={flow} table={step.table} rows={step.rows} />;
    case "result":
      return <ResultStep result={step.result} />;
  }
}

export function CustomerImportScreen(): ReactElement {
  const { t } = useTranslation("customers");
  const flow = useCustomerImport();
  const { step } = flow;
  usePreventRemove(flow.hasPreviousStep, flow.returnToPreviousStep);

  const fileName = step.type === "file" && !flow.error ? null : flow.fileName;
  const sheetName = "table" in step ? step.table.sheet.name : null;
  return (
    <Screen>
      <ScreenHeader
        title={t("import.title")}
        subtitle={[fileName, sheetName].filter(Boolean).join(" · ")}
        onBack={flow.hasPreviousStep ? flow.returnToPreviousStep : navigateBack}
      />
      <CurrentStep flow={flow} />
    </Screen>
  );
}
