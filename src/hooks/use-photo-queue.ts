import { useSyncExternalStore } from "react";
import type { LanguageCode } from "@/domain/language";
import type { AddPhotosResult } from "@/domain/photo-failure";
import { i18n } from "@/i18n/i18n";
import { describePhotoFailures } from "@/services/photos/describe-failures";
import { getJobQueueState, subscribeToPhotoQueue, type JobQueueState } from "@/services/photos/photo-queue";
import { showToast } from "@/store/toast-store";
import { showErrorToast } from "./use-app-mutation";
import { useServiceContext } from "./use-services";

export function useJobQueueState(jobId: string): JobQueueState {
  const context = useServiceContext();
  return useSyncExternalStore(
    (listener) => subscribeToPhotoQueue(context, listener),
    () => getJobQueueState(context, jobId),
  );
}

/** Shows the failures of queued photos once they are processed, on any screen, unless `signal` is aborted by then. */
export function reportPhotoFailures(result: Promise<AddPhotosResult>, signal?: AbortSignal): void {
  result.then(
    ({ failures }) => {
      if (failures.length > 0 && !signal?.aborted) {
        showToast({ kind: "error", message: describePhotoFailures(failures, i18n.language as LanguageCode) });
      }
    },
    (error: unknown) => {
      if (!signal?.aborted) {
        showErrorToast(error);
      }
    },
  );
}
