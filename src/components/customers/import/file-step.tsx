import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MAX_DATA_ROW_COUNT, MAX_FILE_MEGABYTES } from "@/domain/spreadsheet/sheet";
import type { CustomerImport } from "@/hooks/use-customer-import";
import { useErrorMessage } from "@/hooks/use-language";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { BottomBar, ScreenScrollView } from "../../ui/screen";
import { StepHero } from "../../ui/step-hero";

export function FileStep({ flow }: { flow: CustomerImport }): ReactElement {
  const { t } = useTranslation("customers");
  const getErrorMessage = useErrorMessage();
  return (
    <>
      <ScreenScrollView bottomInset={16}>
        {flow.error ? (
          <StepHero
            icon="alert-circle"
            tone="danger"
            title={t("import.start.failed")}
            message={getErrorMessage(flow.error)}
          />
        ) : (
          <StepHero icon="people" tone="primary" title={t("import.start.title")} message={t("import.start.message")} />
        )}
        <RowGroup>
          <Row
            icon="grid"
            iconTone="success"
            title={t("import.start.formats")}
            subtitle={t("import.start.limits", { size: MAX_FILE_MEGABYTES, limit: MAX_DATA_ROW_COUNT })}
          />
          <Row
            icon="git-compare"
            iconTone="info"
            title={t("import.start.columns")}
            subtitle={t("import.start.columnsHint")}
          />
          <Row
            icon="eye"
            iconTone="warning"
            title={t("import.start.review")}
            subtitle={t("import.preview.nothingChanges")}
          />
        </RowGroup>
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon="folder-open"
          label={flow.isBusy ? t("import.start.reading") : t("import.start.chooseFile")}
          isLoading={flow.isBusy}
          onPress={flow.pickFile}
        />
      </BottomBar>
    </>
  );
}
