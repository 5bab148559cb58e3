import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Severity } from "@/domain/job";
import type { EntrySection, FormRow } from "@/domain/job-form/job-form";
import { getRowError, parseDuration, parseQuantity } from "@/domain/job-form/validation";
import { useFormRow, useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { useFormatter } from "@/hooks/use-language";
import { useJobPhotos } from "@/hooks/use-photos";
import { formatDuration } from "@/i18n/format";
import { PhotoThumbnail } from "../../photos/photo-thumbnail";
import { GroupedCell } from "../../ui/card";
import { Chip } from "../../ui/chip";
import { Icon } from "../../ui/icon";
import { PressableScale } from "../../ui/pressable-scale";
import { Text } from "../../ui/text";
import type { Tone } from "../../ui/tone";
import { ErrorText } from "./error-text";

const SEVERITY_TONES: Record<Severity, Tone> = { low: "muted", medium: "warning", high: "danger" };

function DefectSummary({ defect }: { defect: FormRow<"defects"> }): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const formatter = useFormatter();
  const { data: photos } = useJobPhotos(useJobFormSession().jobId);
  const [photo] = defect.photoIds.flatMap((photoId) => photos?.find(({ id }) => id === photoId) ?? []);
  const facts = [
    t("defects.row", { number: defect.defectNumber }),
    defect.location.trim(),
    defect.dueDate && !defect.resolved && t("defects.dueOn", { date: formatter.formatDayMonth(defect.dueDate) }),
  ];
  return (
    <View className="flex-row items-center gap-3">
      {photo && <PhotoThumbnail photo={photo} size="small" className="size-14 rounded-xl" />}
      <View className="flex-1">
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {facts.filter(Boolean).join(" · ")}
        </Text>
        {defect.description !== "" && <Text numberOfLines={2}>{defect.description}</Text>}
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <Chip label={t(`common:severity.${defect.severity}`)} tone={SEVERITY_TONES[defect.severity]} />
          {defect.resolved ? (
            <Chip label={t("defects.resolved")} tone="success" icon="checkmark" />
          ) : (
            <Chip label={t("defects.open")} />
          )}
          {defect.isOutOfScope && <Chip label={t("defects.outOfScope")} tone="info" />}
        </View>
      </View>
    </View>
  );
}

function AmountSummary({
  title,
  subtitle,
  amount,
}: {
  title: string;
  subtitle?: string;
  amount: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text numberOfLines={2}>{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <Text variant="secondary" weight="medium" className="max-w-[45%] text-right tabular-nums">
        {amount}
      </Text>
    </View>
  );
}

function EntrySummary({ row }: { row: FormRow<EntrySection> }): ReactElement {
  const { t } = useTranslation("editor");
  const formatter = useFormatter();
  if ("defectNumber" in row) {
    return <DefectSummary defect={row} />;
  }
  if ("date" in row) {
    const minutes = parseDuration(row);
    const amount = minutes === null ? "" : formatDuration(minutes);
    return <AmountSummary title={formatter.formatDate(row.date)} subtitle={row.note} amount={amount} />;
  }
  const quantity = parseQuantity(row.quantity);
  const amount = quantity === null ? "" : `${formatter.formatNumber(quantity)} ${row.unit}`.trim();
  return <AmountSummary title={row.name.trim() || t("materials.sheetTitle")} amount={amount} />;
}

interface EntryRowProps {
  section: EntrySection;
  rowId: string;
  rowIndex: number;
}

/** A defect, a time entry or a material. It opens the row's sheet. */
export function EntryRow({ section, rowId, rowIndex }: EntryRowProps): ReactElement | null {
  const session = useJobFormSession();
  const row = useFormRow(section, rowId);
  const isOpen = useJobForm(({ sheet }) => sheet !== null && "rowId" in sheet && sheet.rowId === rowId);
  if (!row) {
    return null;
  }

  const errorKey = isOpen ? undefined : getRowError(section, row);
  return (
    <GroupedCell isFirst={rowIndex === 0} isLast={false}>
      <PressableScale
        onPress={() => session.setSheet({ type: section, rowId, mode: "edit" })}
        className="min-h-[52px] flex-row items-center gap-1.5 px-3.5 py-2.5"
      >
        <View className="flex-1 gap-1">
          <EntrySummary row={row} />
          {errorKey && <ErrorText messageKey={errorKey} />}
        </View>
        <Icon name={errorKey ? "alert-circle" : "chevron-forward"} size={18} tone={errorKey ? "danger" : "muted"} />
      </PressableScale>
    </GroupedCell>
  );
}
