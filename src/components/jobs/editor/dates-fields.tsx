import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getDayInstant } from "@/domain/job-form/job-dates";
import { validateDetails } from "@/domain/job-form/validation";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { RowGroup } from "../../ui/card";
import { DateField } from "./date-field";
import { ErrorText } from "./error-text";

export function DatesFields(): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const details = useJobForm(({ form }) => form.details);
  const { startAt, endAt } = details;
  const errorKey = validateDetails(details).dates;
  return (
    <>
      <RowGroup>
        <DateField
          label={t("dates.start")}
          value={startAt}
          onSelect={(date) => session.updateDetails({ startAt: getDayInstant(date, endAt) })}
          onClear={() => session.updateDetails({ startAt: null })}
        />
        <DateField
          label={t("dates.end")}
          value={endAt}
          minimum={startAt}
          onSelect={(date) => session.updateDetails({ endAt: getDayInstant(date, startAt) })}
          onClear={() => session.updateDetails({ endAt: null })}
        />
      </RowGroup>
      {errorKey && <ErrorText messageKey={errorKey} className="px-3.5" />}
    </>
  );
}
