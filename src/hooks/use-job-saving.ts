import { usePreventRemove } from "expo-router";
import { useTranslation } from "react-i18next";
import { listFormErrors, type FormError } from "@/domain/job-form/validation";
import { markJobReady } from "@/services/jobs/save-job";
import { hasUnsavedChanges } from "@/store/job-form-session";
import { showToast } from "@/store/toast-store";
import { useAppMutation, type AppMutation } from "./use-app-mutation";
import { useJobForm, useJobFormSession } from "./use-job-form";
import { useServiceContext } from "./use-services";

/** Saves the job and resolves to true, or saves the valid part, points out the first error and resolves to false. */
export type SaveJob = () => Promise<boolean>;

export function useSaveJob(revealError: (error: FormError) => void): SaveJob {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  return async () => {
    await session.saveForm();
    const errors = listFormErrors(session.store.getState().form);
    if (errors[0]) {
      revealError(errors[0]);
      // A toast would cover the fields of the sheet that now shows the error.
      if (!session.store.getState().sheet) {
        showToast({ message: t("incomplete", { count: errors.length }) });
      }
    }
    return errors.length === 0;
  };
}

/** Runs the action passed to `mutate` once the whole form is saved. */
export function useActionAfterSave(saveJob: SaveJob): AppMutation<() => void | Promise<void>> {
  return useAppMutation({
    async mutationFn(action: () => void | Promise<void>) {
      if (await saveJob()) {
        await action();
      }
    },
  });
}

export function useMarkReady(saveJob: SaveJob): () => void {
  const context = useServiceContext();
  const { jobId } = useJobFormSession();
  const afterSave = useActionAfterSave(saveJob);
  return () => afterSave.mutate(() => markJobReady(context, jobId));
}

/**
 * Delays every way of leaving the screen until the changes are saved. Invalid input stops the first attempt only:
 * the draft then holds it and nothing is unsaved, so the next attempt leaves.
 */
export function useSaveOnLeave(saveJob: SaveJob): void {
  const afterSave = useActionAfterSave(saveJob);
  usePreventRemove(useJobForm(hasUnsavedChanges), ({ repeat }) => afterSave.mutate(repeat));
}
