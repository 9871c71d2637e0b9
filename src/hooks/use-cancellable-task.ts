import { useEffect, useRef, useState } from "react";

type Task<Progress> = (signal: AbortSignal, reportProgress: (progress: Progress) => void) => Promise<void>;

interface CancellableTask<Progress> {
  /** Null while no task runs. */
  progress: Progress | null;
  /** Ignored while a task runs. `onError` is not called for a task that was cancelled. */
  runTask: (task: Task<Progress>, onError: (error: unknown) => void) => Promise<void>;
  cancelTask: () => void;
}

/** Runs one long task at a time, and cancels it when the screen closes. */
export function useCancellableTask<Progress>(initialProgress: Progress): CancellableTask<Progress> {
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task: Task<Progress>, onError: (error: unknown) => void): Promise<void> {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(initialProgress);
    try {
      await task(signal, setProgress);
    } catch (error) {
      if (!signal.aborted) onError(error);
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
