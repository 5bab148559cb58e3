import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useRef } from "react";
import { CancelledError } from "@/domain/errors";
import type { LanguageCode } from "@/domain/language";
import { getErrorMessage, i18n } from "@/i18n/i18n";
import { LockedError } from "@/services/purchase/unlock-gate";
import { showToast } from "@/store/toast-store";

interface AppMutationOptions<Variables, Result> {
  mutationFn: (variables: Variables) => Promise<Result>;
  onSuccess?: (result: Result, variables: Variables) => void;
  /** Replaces the error toast, for a screen that shows the error in place. */
  onError?: (error: Error) => void;
  /** By default a call is ignored while the previous one runs, so a double tap acts once. */
  allowsOverlap?: boolean;
}

export interface AppMutation<Variables = void> {
  mutate: (variables: Variables) => void;
  isPending: boolean;
}

export function showErrorToast(error: unknown): void {
  showToast({ kind: "error", message: getErrorMessage(error, i18n.language as LanguageCode) });
}

/** Runs a use case. A failure reaches the user, a lock opens the purchase screen, and a cancellation is silent. */
export function useAppMutation<Variables = void, Result = unknown>({
  mutationFn,
  onSuccess,
  onError = showErrorToast,
  allowsOverlap = false,
}: AppMutationOptions<Variables, Result>): AppMutation<Variables> {
  const isRunning = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (variables: Variables) => mutationFn(variables),
    onSuccess: (result, variables) => onSuccess?.(result, variables),
    onError(error) {
      if (error instanceof LockedError) {
        router.navigate("/purchase");
      } else if (!(error instanceof CancelledError)) {
        onError(error);
      }
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  return {
    isPending,
    mutate(variables) {
      if (allowsOverlap || !isRunning.current) {
        isRunning.current = true;
        mutate(variables);
      }
    },
  };
}
