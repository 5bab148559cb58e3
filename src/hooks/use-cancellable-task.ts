import { useEffect, useRef, useState } from "react";
import type { TaskOptions } from "@/domain/async";

interface CancellableTask<TaskProgress> {
  /** Null until the running task reports. */
  progress: TaskProgress | null;
  /** Returns the options to pass to a use case for one run. */
  start: () => Required<TaskOptions<TaskProgress>>;
  cancel: () => void;
}

/** Tracks the progress of a long use case, and cancels it on request or when the component unmounts. */
export function useCancellableTask<TaskProgress>(): CancellableTask<TaskProgress> {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    start() {
      controllerRef.current = new AbortController();
      setProgress(null);
      return { signal: controllerRef.current.signal, onProgress: setProgress };
    },
    cancel: () => controllerRef.current?.abort(),
  };
}
