import { router } from "expo-router";

/** A screen that a link opened has no history, so it falls back to the Jobs list. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

export function navigateToJob(jobId: string): void {
  router.navigate({ pathname: "/job/[jobId]", params: { jobId } });
}
