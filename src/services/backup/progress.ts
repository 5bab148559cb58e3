import { yieldToEventLoop, type Progress, type TaskOptions } from "@/domain/async";
import { throwIfCancelled } from "@/domain/errors";

export interface ContainerProgress extends Progress {
  /** Records are counted in rows, and files in files. */
  phase: "records" | "files";
}

export type ContainerTaskOptions = TaskOptions<ContainerProgress>;

/** Rejects when the task is cancelled. Long loops await it once a step, with or without new progress. */
export type Checkpoint = (progress?: ContainerProgress) => Promise<void>;

/** A yield costs a display frame on a phone, so yielding at every file would dominate the run time. */
const YIELD_INTERVAL_MS = 100;

export function createCheckpoint({ signal, onProgress }: ContainerTaskOptions): Checkpoint {
  let lastYieldTime = performance.now();
  let latestProgress: ContainerProgress | undefined;
  return async (progress = latestProgress) => {
    const isNewPhase = progress?.phase !== latestProgress?.phase;
    latestProgress = progress;
    if (isNewPhase || performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      if (progress) {
        onProgress?.(progress);
      }
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
    throwIfCancelled(signal);
  };
}
