import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { REPORT_TYPES, type ReportType } from "@/domain/report";
import { RowGroup } from "../ui/card";
import { Icon, IconTile, type IconName } from "../ui/icon";
import { OptionCard } from "../ui/option-card";
import { PressableScale } from "../ui/pressable-scale";
import { Text } from "../ui/text";

const TYPE_ICONS: Record<ReportType, IconName> = {
  photo: "images",
  defects: "warning",
  work: "construct",
  handover: "ribbon",
};
const GRID_ROWS = [REPORT_TYPES.slice(0, 2), REPORT_TYPES.slice(2)];
/** On a narrower screen, at the default font size, a word such as "Fotodokumentation" does not fit half the width. */
const MIN_GRID_WIDTH = 375;

interface ReportTypePickerProps {
  value: ReportType;
  onChange: (type: ReportType) => void;
}

export function ReportTypePicker({ value, onChange }: ReportTypePickerProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const { width, fontScale } = useWindowDimensions();

  if (width / fontScale < MIN_GRID_WIDTH) {
    return (
      <RowGroup role="radiogroup" aria-label={t("types.label")}>
        {REPORT_TYPES.map((type) => (
          <PressableScale
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2"
          >
            <IconTile name={TYPE_ICONS[type]} tone={type === value ? "primary" : "muted"} />
            <View className="flex-1">
              <Text variant="secondary" weight="semibold">
                {t(`common:reportType.${type}`)}
              </Text>
              <Text variant="caption" tone="muted">
                {t(`types.${type}`)}
              </Text>
            </View>
            {type === value && <Icon name="checkmark-circle" tone="primary" />}
          </PressableScale>
        ))}
      </RowGroup>
    );
  }
  return (
    <View role="radiogroup" aria-label={t("types.label")} className="gap-2.5">
      {GRID_ROWS.map((types) => (
        <View key={types[0]} className="flex-row gap-2.5">
          {types.map((type) => (
            <OptionCard
              key={type}
              icon={TYPE_ICONS[type]}
              title={t(`common:reportType.${type}`)}
              description={t(`types.${type}`)}
              isSelected={type === value}
              onPress={() => onChange(type)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
