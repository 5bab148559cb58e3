import { createTaskQueue } from "@/domain/async";
import { createId } from "@/services/create-id";
import { loadJobForm, saveDraft } from "@/services/jobs/drafts";
import { saveJobForm } from "@/services/jobs/save-job";
import type { ServiceContext } from "@/services/service-context";
import {
  createJobFormActions,
  createJobFormStore,
  type JobFormActions,
  type JobFormState,
  type JobFormStore,
} from "./job-form-store";

/** The form of one open job, with its edits and its writes. */
export interface JobFormSession extends JobFormActions {
  jobId: string;
  store: JobFormStore;
  /** Writes the draft if it is out of date. */
  flushDraft(): Promise<void>;
  /** Closes the open sheet and saves the job if the form has changed. */
  saveForm(): Promise<void>;
}

export function hasUnsavedChanges({ form, savedForm }: JobFormState): boolean {
  return form !== savedForm;
}

/** Opening a sheet of an unchanged job does not create a draft. */
export function isDraftOutdated(state: JobFormState): boolean {
  const { form, sheet, storedDraft } = state;
  return hasUnsavedChanges(state) && (form !== storedDraft.form || sheet !== storedDraft.sheet);
}

/** Returns null when no job has `jobId`. */
export async function openJobFormSession(context: ServiceContext, jobId: string): Promise<JobFormSession | null> {
  const loadedForm = await loadJobForm(context, jobId);
  if (!loadedForm) {
    return null;
  }
  const store = createJobFormStore(loadedForm);
  const actions = createJobFormActions(store, () => createId(context.device));
  const enqueue = createTaskQueue();

  /** Each write reads the state when its turn comes, so an autosave cannot recreate a draft that a save cleared. */
  function enqueueWrite(write: (state: JobFormState) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      try {
        await write(store.getState());
        store.setState({ hasWriteFailed: false });
      } catch (error) {
        store.setState({ hasWriteFailed: true });
        throw error;
      }
    });
  }

  return {
    ...actions,
    jobId,
    store,
    flushDraft: () =>
      enqueueWrite(async (state) => {
        if (isDraftOutdated(state)) {
          const storedDraft = { form: state.form, sheet: state.sheet };
          await saveDraft(context, jobId, storedDraft);
          store.setState({ storedDraft });
        }
      }),
    saveForm() {
      actions.setSheet(null);
      return enqueueWrite(async (state) => {
        if (hasUnsavedChanges(state)) {
          await saveJobForm(context, jobId, state.form);
          store.setState({ savedForm: state.form, storedDraft: { form: state.form, sheet: null } });
        }
      });
    },
  };
}
