import { useEffect } from "react";
import { recoverPickerResult, resumePhotoQueue } from "@/services/photos/resume-photo-queue";
import { useForegroundChange } from "./use-app-state";
import { reportPhotoFailures } from "./use-photo-queue";
import { useServiceContext } from "./use-services";

/** Resumes the photo queue at start-up and after a restore, and recovers picker results. Mount it once. */
export function usePhotoQueueRunner(): void {
  const context = useServiceContext();

  useEffect(() => {
    // A restore closes the previous context's database, which fails its queued photos.
    const controller = new AbortController();
    reportPhotoFailures(resumePhotoQueue(context), controller.signal);
    return () => controller.abort();
  }, [context]);

  useForegroundChange((isForeground) => {
    if (isForeground) {
      reportPhotoFailures(recoverPickerResult(context));
    }
  });
}
