import { useState } from "react";
import { throwIfAborted } from "../../../core/abort";
import { StorageFullError } from "../../../core/errors";
import { useServices } from "../../../core/services/services-context";
import { useStorage } from "../../../core/storage/storage-context";
import { useCancellableTask } from "../../../hooks/use-cancellable-task";
import { backUpLibrary, type BackupSummary } from "../data/back-up-library";

export type BackupResult = BackupSummary | "storageFull" | "failed";

interface Backup {
  progress: number | null;
  result: BackupResult | null;
  startBackup: () => Promise<void>;
  cancelBackup: () => void;
}

export function useBackup(): Backup {
  const services = useServices();
  const storage = useStorage();
  const { progress, runTask, cancelTask } = useCancellableTask(0);
  const [result, setResult] = useState<BackupResult | null>(null);

  async function saveBackup(signal: AbortSignal, reportProgress: (fraction: number) => void): Promise<void> {
    setResult(null);
    const summary = await backUpLibrary(storage, services, {
      signal,
      onProgress(fraction) {
        throwIfAborted(signal);
        reportProgress(fraction);
      },
    });
    setResult(summary);
  }

  return {
    progress,
    result,
    startBackup: () =>
      runTask(saveBackup, (error) => setResult(error instanceof StorageFullError ? "storageFull" : "failed")),
    cancelBackup: cancelTask,
  };
}
