import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { isTaskSection, ROW_SECTIONS, type JobForm, type RowSection } from "@/domain/job-form/job-form";
import { getTotalMinutes } from "@/domain/job-form/validation";
import { useJobForm } from "@/hooks/use-job-form";
import { formatDuration } from "@/i18n/format";
import { FilterPills } from "../../ui/filter-pills";
import type { EditorSection } from "./editor-items";

function formatCount(form: JobForm, section: RowSection): string | undefined {
  const rowCount = form[section].length;
  if (rowCount === 0) {
    return undefined;
  }
  if (isTaskSection(section)) {
    return `${form[section].filter((task) => task.isChecked).length}/${rowCount}`;
  }
  return section === "timeEntries" ? formatDuration(getTotalMinutes(form)) : String(rowCount);
}

interface SectionPillsProps {
  currentSection: EditorSection;
  photoCount: number;
  onSelect: (section: EditorSection) => void;
}

export function SectionPills({ currentSection, photoCount, onSelect }: SectionPillsProps): ReactElement {
  const { t } = useTranslation("editor");
  const counts = useJobForm(useShallow(({ form }) => ROW_SECTIONS.map((section) => formatCount(form, section))));
  return (
    <View className="px-4 pb-2.5 pt-0.5">
      <FilterPills<EditorSection>
        value={currentSection}
        onChange={onSelect}
        options={[
          { value: "details", label: t("details.pill") },
          ...ROW_SECTIONS.map((value, index) => ({ value, label: t(`${value}.pill`), count: counts[index] })),
          { value: "photos", label: t("photos.pill"), count: photoCount || undefined },
        ]}
      />
    </View>
  );
}
