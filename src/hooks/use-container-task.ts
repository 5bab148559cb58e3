import { useState } from "react";
import type { ContainerProgress, ContainerTaskOptions } from "@/services/backup/progress";
import { useAppMutation } from "./use-app-mutation";
import { useCancellableTask } from "./use-cancellable-task";
import { useDeviceServices } from "./use-services";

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
  const { system } = useDeviceServices();
  const task = useCancellableTask<ContainerProgress>();
  const [error, setError] = useState<Error | null>(null);
  // A device that cannot stay awake must not fail the task.
  const setKeepAwake = (isEnabled: boolean): Promise<void> => system.setKeepAwake(isEnabled).catch(() => undefined);

  const mutation = useAppMutation({
    async mutationFn(input: Input) {
      setError(null);
      const options = task.start();
      await setKeepAwake(true);
      return run(options, input).finally(() => setKeepAwake(false));
    },
    onSuccess,
    onError: setError,
  });

  return { isRunning: mutation.isPending, progress: task.progress, error, cancel: task.cancel, start: mutation.mutate };
}
