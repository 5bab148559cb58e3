import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { SEVERITIES } from "@/domain/job";
import type { FormRow } from "@/domain/job-form/job-form";
import { isBlank } from "@/domain/job-form/validation";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { useJobPhotos } from "@/hooks/use-photos";
import { toCalendarDate } from "@/i18n/format";
import { RowGroup } from "../../ui/card";
import { Checkbox } from "../../ui/checkbox";
import { SectionHeader } from "../../ui/section-header";
import { SegmentedControl } from "../../ui/segmented-control";
import { TextField, type TextInputHandle } from "../../ui/text-field";
import { DateField } from "./date-field";
import { DefectPhotos } from "./defect-photos";
import type { EntryFieldsProps } from "./entry-fields";
import { useErrorText } from "./error-text";
import { SuggestionChips } from "./suggestion-chips";

export function DefectFields({
  row,
  errors,
  shouldFocus,
  capture,
}: EntryFieldsProps<"defects"> & { capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const getErrorText = useErrorText();
  const session = useJobFormSession();
  const usedLocations = useJobForm(useShallow(({ form }) => form.defects.map((defect) => defect.location).reverse()));
  const { data: jobPhotos = [] } = useJobPhotos(session.jobId);
  const photoNotes = jobPhotos.filter(({ id }) => row.photoIds.includes(id)).flatMap(({ note }) => note ?? []);
  const updateDefect = (changes: Partial<FormRow<"defects">>): void => session.updateRow("defects", row.id, changes);
  const descriptionRef = useRef<TextInputHandle>(null);

  // On a small screen the description may be scrolled out of view when Done rejects it.
  useEffect(() => {
    if (errors.description) {
      descriptionRef.current?.focus();
    }
  }, [errors.description]);

  return (
    <>
      <RowGroup>
        <View>
          <TextField
            ref={descriptionRef}
            multiline
            autoFocus={shouldFocus && isBlank(row.description)}
            label={t("defects.description")}
            placeholder={t("defects.descriptionHint")}
            value={row.description}
            error={getErrorText(errors.description)}
            onChangeText={(description) => updateDefect({ description })}
          />
          {isBlank(row.description) && (
            <SuggestionChips
              candidates={photoNotes}
              query=""
              onSelect={(description) => updateDefect({ description })}
            />
          )}
        </View>
        <View>
          <TextField
            label={t("defects.location")}
            placeholder={t("common:optional")}
            value={row.location}
            returnKeyType="done"
            onChangeText={(location) => updateDefect({ location })}
          />
          <SuggestionChips
            candidates={usedLocations}
            query={row.location}
            onSelect={(location) => updateDefect({ location })}
          />
        </View>
      </RowGroup>
      <SectionHeader title={t("defects.severity")} className="mt-0" />
      <SegmentedControl
        label={t("defects.severity")}
        options={SEVERITIES.map((value) => ({ value, label: t(`common:severity.${value}`) }))}
        value={row.severity}
        onChange={(severity) => updateDefect({ severity })}
      />
      <SectionHeader title={t("photos.pill")} className="mt-0" />
      <DefectPhotos defect={row} capture={capture} />
      <RowGroup>
        <DateField
          label={t("defects.dueDate")}
          value={row.dueDate}
          onSelect={(date) => updateDefect({ dueDate: toCalendarDate(date) })}
          onClear={() => updateDefect({ dueDate: null })}
        />
        <Checkbox
          label={t("defects.resolved")}
          isChecked={row.resolved}
          onChange={(resolved) => updateDefect({ resolved })}
        />
        <Checkbox
          label={t("defects.outOfScope")}
          isChecked={row.isOutOfScope}
          onChange={(isOutOfScope) => updateDefect({ isOutOfScope })}
        />
      </RowGroup>
    </>
  );
}
