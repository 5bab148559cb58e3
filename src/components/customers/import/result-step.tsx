import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "@/hooks/navigation";
import { useFormatter } from "@/hooks/use-language";
import type { ImportResult } from "@/services/customers/import-customers";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { BottomBar, ScreenScrollView } from "../../ui/screen";
import { StepHero } from "../../ui/step-hero";
import { Text } from "../../ui/text";

const RESULT_ROWS = [
  { countName: "addedCount", icon: "person-add", tone: "success" },
  { countName: "updatedCount", icon: "sync", tone: "info" },
  { countName: "unchangedCount", icon: "checkmark", tone: "muted" },
  { countName: "skippedCount", icon: "alert-circle", tone: "danger" },
] as const;

export function ResultStep({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const { formatNumber } = useFormatter();
  return (
    <>
      <ScreenScrollView bottomInset={16}>
        <StepHero
          icon="checkmark-circle"
          tone="success"
          title={t("import.result.title")}
          message={t("import.result.message")}
        />
        <RowGroup>
          {RESULT_ROWS.filter(({ countName }) => result[countName] > 0).map(({ countName, icon, tone }) => {
            const label = t(`import.result.${countName}`);
            return (
              <Row
                key={countName}
                icon={icon}
                iconTone={tone}
                title={label}
                trailing={
                  <Text aria-label={`${result[countName]} ${label}`} variant="heading" tone={tone}>
                    {formatNumber(result[countName])}
                  </Text>
                }
              />
            );
          })}
        </RowGroup>
      </ScreenScrollView>
      <BottomBar>
        <Button label={t("common:actions.done")} onPress={navigateBack} />
      </BottomBar>
    </>
  );
}
