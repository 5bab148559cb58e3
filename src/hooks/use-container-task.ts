import { useState } from "react";
import type { ContainerProgress, ContainerTaskOptions } from "@/services/backup/progress";
import { useAppMutation } from "./use-app-mutation";
import { useCancellableTask } from "./use-cancellable-task";
import { useKeepAwake } from "./use-keep-awake";

export interface ContainerTaskState {
  isRunning: boolean;
  progress: ContainerProgress | null;
  /** The failure of the last run. */
  error: Error | null;
  cancel: () => void;
}

export interface ContainerTask<Input = void> extends ContainerTaskState {
  start: (input: Input) => void;
}

/** Runs a backup, restore or package task with the screen kept awake. Leaving the screen cancels it. */
export function useContainerTask<Input, Result>(
  run: (options: ContainerTaskOptions, input: Input) => Promise<Result>,
  onSuccess: (result: Result) => void,
): ContainerTask<Input> {
  const task = useCancellableTask<ContainerProgress>();
  const [error, setError] = useState<Error | null>(null);

  const mutation = useAppMutation({
    mutationFn(input: Input) {
      setError(null);
      return run(task.start(), input);
    },
    onSuccess,
    onError: setError,
  });
  useKeepAwake(mutation.isPending);

  return { isRunning: mutation.isPending, progress: task.progress, error, cancel: task.cancel, start: mutation.mutate };
}
