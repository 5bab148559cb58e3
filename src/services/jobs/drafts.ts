import { deleteDraft, getDraftJson, upsertDraft } from "@/db/drafts";
import { getJobSections } from "@/db/job-sections";
import { getJob } from "@/db/jobs";
import { UserError } from "@/domain/errors";
import { toJobForm } from "@/domain/job-form/job-content";
import { draftPayloadSchema, type DraftPayload } from "@/domain/job-form/job-form";
import type { ServiceContext } from "../service-context";
import { removeDeletedReferences } from "./form-references";

export interface LoadedJobForm extends DraftPayload {
  isDraft: boolean;
}

function parseDraft(json: string): DraftPayload {
  try {
    return draftPayloadSchema.parse(JSON.parse(json));
  } catch (error) {
    throw new UserError("editor:draft.unreadable", {}, { cause: error });
  }
}

/** Returns the job's draft if it has one, otherwise the saved job; null when no job has `jobId`. */
export function loadJobForm(context: ServiceContext, jobId: string): Promise<LoadedJobForm | null> {
  return context.database.runTransaction(async (transaction) => {
    const job = await getJob(transaction, jobId);
    if (!job) {
      return null;
    }
    const draftJson = await getDraftJson(transaction, jobId);
    const { form, sheet } =
      draftJson === null
        ? { form: toJobForm({ details: job, sections: await getJobSections(transaction, jobId) }), sheet: null }
        : parseDraft(draftJson);
    return { form: await removeDeletedReferences(transaction, jobId, form), sheet, isDraft: draftJson !== null };
  });
}

/** Does not notify database subscribers, so that an autosave refetches no query. */
export function saveDraft(context: ServiceContext, jobId: string, payload: DraftPayload): Promise<void> {
  return context.database.runTransaction((transaction) => upsertDraft(transaction, jobId, payload), { isSilent: true });
}

export function discardDraft(context: ServiceContext, jobId: string): Promise<void> {
  return context.database.runTransaction((transaction) => deleteDraft(transaction, jobId));
}
