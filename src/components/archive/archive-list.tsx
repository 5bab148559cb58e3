import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ArchiveFilter } from "@/db/archive";
import type { Report } from "@/domain/report";
import { useShareReport } from "@/hooks/use-archive";
import { useFormatter } from "@/hooks/use-language";
import { GroupedCell } from "../ui/card";
import { SectionHeader } from "../ui/section-header";
import { useTabBarInset } from "../ui/tab-bar";
import { ReportRow } from "./report-row";

interface ArchiveItem {
  report: Report;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

function groupByMonth(reports: Report[]): ArchiveItem[] {
  const months = reports.map((report) => {
    const date = new Date(report.finalisedAt);
    return date.getFullYear() * 12 + date.getMonth();
  });
  return reports.map((report, index) => ({
    report,
    isFirstOfMonth: months[index] !== months[index - 1],
    isLastOfMonth: months[index] !== months[index + 1],
  }));
}

interface ArchiveListProps {
  /** A new filter scrolls the list to the top. */
  filter: ArchiveFilter;
  /** Newest first. */
  reports: Report[];
  onEndReached: () => void;
}

export function ArchiveList({ filter, reports, onEndReached }: ArchiveListProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatter();
  const bottomInset = useTabBarInset();
  const share = useShareReport();
  const listRef = useRef<FlashListRef<ArchiveItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      testID="archive-list"
      data={groupByMonth(reports)}
      keyExtractor={(item) => item.report.id}
      getItemType={(item) => (item.isFirstOfMonth ? "firstOfMonth" : "report")}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}
      renderItem={({ item: { report, isFirstOfMonth, isLastOfMonth } }) => (
        <View className={isLastOfMonth ? "pb-3" : undefined}>
          {isFirstOfMonth && <SectionHeader title={formatMonthYear(report.finalisedAt)} className="mb-2 mt-1" />}
          <GroupedCell isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
            <ReportRow
              report={report}
              title={report.jobTitle}
              subtitle={t(`reportType.${report.type}`)}
              onShare={share.mutate}
            />
          </GroupedCell>
        </View>
      )}
    />
  );
}
