export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A rejected task does not stop later ones. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Lets rendering and input run. Uses `setTimeout` because React Native's `setImmediate` is a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not settle within ${timeoutMs} ms`);
    this.name = "TimeoutError";
  }
}

/** Rejects with `TimeoutError` when `promise` has not settled after `timeoutMs`. */
export function awaitWithTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** Options of an operation that reports progress and can be cancelled. */
export interface TaskOptions<TaskProgress = Progress> {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}
