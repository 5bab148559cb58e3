import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listFilledColumns } from "@/domain/customer-import/column-mapping";
import {
  countActions,
  getSwitchedRow,
  getUpdatedCustomerIds,
  type ImportAction,
  type PreviewRow,
} from "@/domain/customer-import/import-preview";
import type { ImportTable } from "@/domain/customer-import/import-table";
import type { CustomerImport } from "@/hooks/use-customer-import";
import { useFormatter } from "@/hooks/use-language";
import { TextButton } from "../../ui/button";
import { Card, GroupedCell } from "../../ui/card";
import { DelayedButton } from "../../ui/delayed-button";
import { ErrorBanner } from "../../ui/error-banner";
import { ProgressCard } from "../../ui/progress-card";
import { Row } from "../../ui/row";
import { BottomBar } from "../../ui/screen";
import { SectionHeader } from "../../ui/section-header";
import { Text } from "../../ui/text";
import { ActionFilter } from "./action-filter";
import { PreviewRowView } from "./preview-row";

/** A smaller import ends before its progress could be read. */
const MIN_ROW_COUNT_FOR_PROGRESS = 500;

interface PreviewStepProps {
  flow: CustomerImport;
  table: ImportTable;
  rows: PreviewRow[];
}

function ApplyBar({ flow, rows }: Omit<PreviewStepProps, "table">): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const { formatNumber } = useFormatter();
  const { progress } = flow;
  if (progress && rows.length >= MIN_ROW_COUNT_FOR_PROGRESS) {
    return (
      <BottomBar>
        <ProgressCard
          title={t("import.preview.saving")}
          detail={t("common:progress", {
            completedCount: formatNumber(progress.completedCount),
            totalCount: formatNumber(progress.totalCount),
          })}
          fraction={progress.completedCount / progress.totalCount}
        />
        <DelayedButton key="cancel" variant="secondary" label={t("common:actions.cancel")} onPress={flow.cancel} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <ErrorBanner error={flow.error} />
      <DelayedButton
        label={t("import.preview.apply")}
        disabled={rows.every((row) => row.action === "error")}
        isLoading={flow.isBusy}
        onPress={() => flow.applyRows(rows)}
      />
    </BottomBar>
  );
}

export function PreviewStep({ flow, table, rows }: PreviewStepProps): ReactElement {
  const { t } = useTranslation("customers");
  const [filter, setFilter] = useState<ImportAction | null>(null);
  const visibleRows = filter ? rows.filter((row) => row.action === filter) : rows;
  const updatedCustomerIds = getUpdatedCustomerIds(rows);
  const columns = listFilledColumns(table.columns);
  const mappedCount = columns.filter((column) => column.role !== null).length;

  const header = (
    <View className="gap-3 pb-3 pt-1">
      <ActionFilter counts={countActions(rows)} value={filter} onChange={setFilter} />
      <Card>
        <Row
          icon="git-compare"
          title={t("import.mapping.columns")}
          subtitle={t("import.mapping.summary", { mappedCount, columnCount: columns.length })}
          value={t("import.mapping.change")}
          onPress={flow.returnToPreviousStep}
        />
      </Card>
      <SectionHeader title={t("import.preview.rows")}>
        {filter && <TextButton label={t("import.preview.showAll")} onPress={() => setFilter(null)} />}
      </SectionHeader>
    </View>
  );

  return (
    <>
      <FlashList
        data={visibleRows}
        keyExtractor={(row) => String(row.rowNumber)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Card className="p-6">
            <Text tone="muted" className="text-center">
              {t("import.preview.noRows")}
            </Text>
          </Card>
        }
        ListFooterComponent={
          <Text variant="caption" tone="muted" className="p-4 text-center">
            {t("import.preview.nothingChanges")}
          </Text>
        }
        renderItem={({ item: row, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === visibleRows.length - 1}>
            <PreviewRowView
              row={row}
              otherAction={getSwitchedRow(row, updatedCustomerIds)?.action ?? null}
              onSwitch={() => flow.switchRow(row.rowNumber)}
            />
          </GroupedCell>
        )}
      />
      <ApplyBar flow={flow} rows={rows} />
    </>
  );
}
