import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGE_CODES, LANGUAGE_NAMES } from "@/domain/language";
import { PHOTO_SIZES, type ReportOptions } from "@/domain/report/report-options";
import { PAPER_SIZES } from "@/domain/settings";
import { RowGroup } from "../ui/card";
import { Row } from "../ui/row";
import { SegmentedControl } from "../ui/segmented-control";
import { SelectSheet } from "../ui/select-sheet";

interface FormatOptionsProps {
  options: ReportOptions;
  onChange: (changes: Partial<ReportOptions>) => void;
}

export function FormatOptions({ options, onChange }: FormatOptionsProps): ReactElement {
  const { t } = useTranslation("reports");
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          title={t("setup.language")}
          value={LANGUAGE_NAMES[options.docLang]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <Row
          title={t("setup.paper")}
          trailing={
            <SegmentedControl
              label={t("setup.paper")}
              options={PAPER_SIZES.map((paper) => ({ value: paper, label: paper }))}
              value={options.paper}
              onChange={(paper) => onChange({ paper })}
            />
          }
        />
        <Row
          title={t("setup.photoSize")}
          trailing={
            <SegmentedControl
              label={t("setup.photoSize")}
              options={PHOTO_SIZES.map((size) => ({ value: size, label: t(`photoSizes.${size}`) }))}
              value={options.photoSize}
              onChange={(photoSize) => onChange({ photoSize })}
            />
          }
        />
      </RowGroup>
      <SelectSheet
        isOpen={isLanguageSheetOpen}
        title={t("setup.language")}
        options={LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGE_NAMES[code] }))}
        value={options.docLang}
        onChange={(docLang) => onChange({ docLang })}
        onClose={() => setIsLanguageSheetOpen(false)}
      />
    </>
  );
}
