import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { REPORT_SECTIONS, type ReportSection } from "@/domain/report/report-options";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Checkbox } from "../ui/checkbox";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";

interface SectionsRowProps {
  sections: ReportSection[];
  entryCounts: Record<ReportSection, number>;
  onChange: (sections: ReportSection[]) => void;
}

export function SectionsRow({ sections, entryCounts, onChange }: SectionsRowProps): ReactElement {
  const { t } = useTranslation(["reports", "document", "common"]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const printedSections = REPORT_SECTIONS.filter((section) => sections.includes(section) && entryCounts[section] > 0);
  const counts = { completedCount: sections.length, totalCount: REPORT_SECTIONS.length };

  return (
    <>
      <Row
        title={t("setup.sections")}
        subtitle={printedSections.map((section) => t(`document:headings.${section}`)).join(", ")}
        value={counts.completedCount === counts.totalCount ? t("common:all") : t("common:progress", counts)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t("setup.sections")}
        subtitle={t("setup.sectionsHelp")}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t("common:actions.done")} onPress={() => setIsSheetOpen(false)} />}
      >
        <RowGroup>
          {REPORT_SECTIONS.map((section) => (
            <Checkbox
              key={section}
              label={t(`document:headings.${section}`)}
              subtitle={
                entryCounts[section] > 0
                  ? t("setup.entryCount", { count: entryCounts[section] })
                  : t("setup.emptySection")
              }
              isChecked={sections.includes(section)}
              onChange={(isChecked) =>
                onChange(isChecked ? [...sections, section] : sections.filter((other) => other !== section))
              }
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
