import type { EntrySection, FormRow } from "@/domain/job-form/job-form";
import type { FieldErrors } from "@/domain/job-form/validation";

/** The props of the fields inside an entry's sheet. */
export interface EntryFieldsProps<Section extends EntrySection> {
  row: FormRow<Section>;
  errors: FieldErrors;
  /** True for a row that the user has just added. */
  shouldFocus: boolean;
}
