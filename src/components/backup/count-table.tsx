import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { DataCounts } from "@/db/data-counts";
import { useFormatter } from "@/hooks/use-language";
import { RowGroup } from "../ui/card";
import { IconTile } from "../ui/icon";
import { Text } from "../ui/text";

const COUNT_ROWS = [
  { key: "jobCount", icon: "briefcase" },
  { key: "customerCount", icon: "people" },
  { key: "photoCount", icon: "images" },
  { key: "reportCount", icon: "document-text" },
] as const;

const CELL_CLASSES = "w-[26%] text-right tabular-nums";
/** In a narrower window, two columns leave no room for both an icon and a long label. */
const MIN_WIDTH_FOR_ICONS = 380;

interface CountColumn {
  title: string;
  /** Undefined while it loads. */
  counts: DataCounts | undefined;
}

/** Jobs, customers, photos and reports. The first column is emphasised, and the titles show when there are two. */
export function CountTable({ columns }: { columns: CountColumn[] }): ReactElement {
  const { t } = useTranslation("backup");
  const { formatNumber } = useFormatter();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS || columns.length === 1;
  const formatCount = (count: number | undefined): string => (count === undefined ? "–" : formatNumber(count));

  return (
    <RowGroup>
      {columns.length > 1 && (
        <View aria-hidden className="flex-row justify-end px-3.5 py-2.5">
          {columns.map(({ title }) => (
            <Text key={title} variant="caption" weight="semibold" tone="muted" className={CELL_CLASSES}>
              {title}
            </Text>
          ))}
        </View>
      )}
      {COUNT_ROWS.map(({ key, icon }) => (
        <View
          key={key}
          accessible
          aria-label={[
            t(`counts.${key}`),
            ...columns.map(({ title, counts }) => `${title} ${formatCount(counts?.[key])}`),
          ].join(", ")}
          className="min-h-[52px] flex-row items-center px-3.5 py-2"
        >
          {hasIcons && (
            <View className="mr-3">
              <IconTile name={icon} tone="info" />
            </View>
          )}
          <Text className="flex-1">{t(`counts.${key}`)}</Text>
          {columns.map(({ title, counts }, index) => (
            <Text
              key={title}
              weight={index === 0 ? "semibold" : undefined}
              tone={index === 0 ? "foreground" : "muted"}
              className={CELL_CLASSES}
            >
              {formatCount(counts?.[key])}
            </Text>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}
