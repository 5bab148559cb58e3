import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLUMN_ROLES, listFilledColumns, type ImportColumn } from "@/domain/customer-import/column-mapping";
import { findMappingError } from "@/domain/customer-import/import-records";
import type { ImportTable } from "@/domain/customer-import/import-table";
import { getColumnLetters, HEADER_SEARCH_ROW_COUNT } from "@/domain/spreadsheet/sheet";
import type { CustomerImport } from "@/hooks/use-customer-import";
import { Button } from "../../ui/button";
import { Card, RowGroup } from "../../ui/card";
import { Chip } from "../../ui/chip";
import { ErrorBanner } from "../../ui/error-banner";
import { Icon } from "../../ui/icon";
import { PressableScale } from "../../ui/pressable-scale";
import { Row } from "../../ui/row";
import { BottomBar, ScreenScrollView } from "../../ui/screen";
import { SectionHeader } from "../../ui/section-header";
import { SelectSheet } from "../../ui/select-sheet";
import { Text } from "../../ui/text";
import { buildSampleText } from "./sample-text";

const NONE = "none";

interface MappingStepProps {
  flow: CustomerImport;
  table: ImportTable;
}

function HeaderRowCard({ flow, table }: MappingStepProps): ReactElement {
  const { t } = useTranslation("customers");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowOptions = table.sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }) => ({
    value: rowNumber,
    label: t("import.mapping.row", { rowNumber }),
    description: buildSampleText(cells),
  }));
  const noneOption = {
    value: NONE,
    label: t("import.mapping.noHeader"),
    description: t("import.mapping.noHeaderHint"),
  } as const;
  const selectedOption = rowOptions.find(({ value }) => value === table.headerRow?.rowNumber) ?? noneOption;

  return (
    <Card>
      <Row
        icon="reorder-two"
        title={t("import.mapping.headerRow")}
        value={selectedOption.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet<number | typeof NONE>
        isOpen={isSheetOpen}
        title={t("import.mapping.headerRow")}
        subtitle={t("import.mapping.headerRowHint")}
        options={[noneOption, ...rowOptions]}
        value={selectedOption.value}
        onChange={(value) => value !== selectedOption.value && flow.setHeaderRow(table, value === NONE ? null : value)}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

interface ColumnRowProps {
  column: ImportColumn;
  title: string;
  onPress: () => void;
}

function ColumnRow({ column, title, onPress }: ColumnRowProps): ReactElement {
  const { t } = useTranslation("customers");
  const roleLabel = t(`import.roles.${column.role ?? NONE}`);
  const sampleText = buildSampleText(column.sampleValues);
  return (
    <PressableScale
      aria-label={`${title}: ${roleLabel}`}
      accessibilityHint={sampleText}
      onPress={onPress}
      className="flex-row items-center gap-1.5 px-3.5 py-2.5"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text tone={column.role ? "foreground" : "muted"} numberOfLines={2} className="shrink">
            {title}
          </Text>
          <Chip label={roleLabel} tone={column.role ? "primary" : "muted"} />
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {sampleText}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </PressableScale>
  );
}

export function MappingStep({ flow, table }: MappingStepProps): ReactElement {
  const { t } = useTranslation("customers");
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const columns = listFilledColumns(table.columns);
  const mappingError = findMappingError(table);
  const getTitle = ({ header, index }: ImportColumn): string =>
    header || t("import.mapping.column", { letters: getColumnLetters(index) });

  return (
    <>
      <ScreenScrollView bottomInset={16}>
        <ErrorBanner error={flow.error ?? mappingError} />
        <HeaderRowCard flow={flow} table={table} />
        {columns.length > 0 && (
          <>
            <SectionHeader title={t("import.mapping.columns")} />
            <RowGroup>
              {columns.map((column) => (
                <ColumnRow
                  key={column.index}
                  column={column}
                  title={getTitle(column)}
                  onPress={() => setEditedColumn(column)}
                />
              ))}
            </RowGroup>
            <Text variant="caption" tone="muted" className="px-4 text-center">
              {t("import.mapping.hint")}
            </Text>
          </>
        )}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={t("import.mapping.preview")}
          disabled={mappingError !== null}
          isLoading={flow.isBusy}
          onPress={() => flow.openPreview(table)}
        />
      </BottomBar>
      <SelectSheet
        isOpen={editedColumn !== null}
        title={editedColumn ? getTitle(editedColumn) : ""}
        subtitle={buildSampleText(editedColumn?.sampleValues ?? [])}
        options={([NONE, ...COLUMN_ROLES] as const).map((role) => ({ value: role, label: t(`import.roles.${role}`) }))}
        value={editedColumn?.role ?? NONE}
        onChange={(role) => editedColumn && flow.setRole(table, editedColumn.index, role === NONE ? null : role)}
        onClose={() => setEditedColumn(null)}
      />
    </>
  );
}
