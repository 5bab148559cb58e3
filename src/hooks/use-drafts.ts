import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { getLatestDraft, type DraftSummary } from "@/db/drafts";
import { discardDraft } from "@/services/jobs/drafts";
import type { JobFormSession } from "@/store/job-form-session";
import { showErrorToast, useAppMutation, type AppMutation } from "./use-app-mutation";
import { useForegroundChange } from "./use-app-state";
import { useDatabaseQuery } from "./use-database-query";
import { useServiceContext } from "./use-services";

const AUTOSAVE_INTERVAL_MS = 5000;

export function useLatestDraft(): UseQueryResult<DraftSummary | null> {
  return useDatabaseQuery(["latestDraft"], (context) => getLatestDraft(context.database));
}

export function useDiscardDraft(): AppMutation<string> {
  const context = useServiceContext();
  return useAppMutation({ mutationFn: (jobId: string) => discardDraft(context, jobId) });
}

/** Only the first of consecutive failures shows a toast; the header shows the failure until a write succeeds. */
export function autosaveDraft(session: JobFormSession): void {
  const hadFailed = session.store.getState().hasWriteFailed;
  session.flushDraft().catch((error: unknown) => {
    if (!hadFailed) {
      showErrorToast(error);
    }
  });
}

/** Writes an outdated draft every 5 s, when the screen loses focus, and when the app leaves the foreground. */
export function useDraftAutosave(session: JobFormSession): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    const timer = setInterval(() => autosaveDraft(session), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      autosaveDraft(session);
    };
  }, [session]);

  useEffect(() => {
    if (!isFocused) {
      autosaveDraft(session);
    }
  }, [session, isFocused]);

  useForegroundChange((isForeground) => {
    if (!isForeground) {
      autosaveDraft(session);
    }
  });
}
