import type { Transaction } from "@/db/database";
import { deleteDraft, upsertDraft } from "@/db/drafts";
import { getJobSections, replaceJobSections } from "@/db/job-sections";
import { getJob, getRequiredJob, recordJobEvent, updateJob } from "@/db/jobs";
import { UserError } from "@/domain/errors";
import type { Job, JobSections } from "@/domain/job";
import { getJobChange, toJobContent, toJobForm, type JobDetails } from "@/domain/job-form/job-content";
import type { JobForm } from "@/domain/job-form/job-form";
import { listFormErrors } from "@/domain/job-form/validation";
import type { ServiceContext } from "../service-context";
import { removeDeletedReferences } from "./form-references";

/** Writes the valid input of `form`. When that equals the saved job, no row changes. */
async function writeForm(transaction: Transaction, job: Job, form: JobForm): Promise<void> {
  const savedContent = { details: job, sections: await getJobSections(transaction, job.id) };
  // Both sides pass through the same conversion, so white space and stale photo ids are not a change.
  const previous = toJobContent(
    await removeDeletedReferences(transaction, job.id, toJobForm(savedContent)),
    savedContent,
  );
  const next = toJobContent(await removeDeletedReferences(transaction, job.id, form), savedContent);
  const change = getJobChange(previous, next);
  const { kind, nextDefectNumber } = next.details;

  if (change !== null) {
    await updateJob(transaction, { ...job, ...next.details });
    await replaceJobSections(transaction, job.id, next.sections);
    await recordJobEvent(transaction, job.id, change);
  } else if (kind !== job.kind || nextDefectNumber !== job.nextDefectNumber) {
    await updateJob(transaction, { ...job, kind, nextDefectNumber });
  }
}

/** Saves the valid input of `form`. The draft is cleared, or holds the whole form when some input is invalid. */
export function saveJobForm(context: ServiceContext, jobId: string, form: JobForm): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const job = await getJob(transaction, jobId);
    if (!job) {
      return;
    }
    await writeForm(transaction, job, form);
    if (listFormErrors(form).length > 0) {
      await upsertDraft(transaction, jobId, { form, sheet: null });
    } else {
      await deleteDraft(transaction, jobId);
    }
  });
}

/** Replaces the given details and sections and keeps the rest. Any invalid value rejects the whole call. */
export function saveJob(
  context: ServiceContext,
  jobId: string,
  changes: { details?: Partial<JobDetails>; sections?: Partial<JobSections> },
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const job = await getRequiredJob(transaction, jobId);
    const form = toJobForm({
      details: { ...job, ...changes.details },
      sections: { ...(await getJobSections(transaction, jobId)), ...changes.sections },
    });
    const [error] = listFormErrors(form);
    if (error) {
      throw new UserError(error.messageKey);
    }
    await writeForm(transaction, job, form);
  });
}

export function markJobReady(context: ServiceContext, jobId: string): Promise<void> {
  return context.database.runTransaction((transaction) => recordJobEvent(transaction, jobId, "markedReady"));
}
