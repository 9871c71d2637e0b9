import { useState } from "react";
import { throwIfAborted } from "../../../core/abort";
import { StorageFullError } from "../../../core/errors";
import { createUniquePath, TEMPORARY_DIRECTORY } from "../../../core/services/file-store";
import { useServices } from "../../../core/services/services-context";
import { discardFiles } from "../../../core/storage/file-transaction";
import { useStorage } from "../../../core/storage/storage-context";
import { useCancellableTask } from "../../../hooks/use-cancellable-task";
import { importArchive, type CaseOutcome } from "../data/import-archive";
import { ArchiveError, type ArchiveRefusal } from "../domain/archive-error";

export interface ImportResult {
  outcomes: readonly CaseOutcome[];
  /** Why the import ended early. The cases in `outcomes` stay. */
  failure: ArchiveRefusal | "unreadable" | null;
}

interface ArchiveImport {
  progress: number | null;
  result: ImportResult | null;
  startImport: () => Promise<void>;
  cancelImport: () => void;
}

function classifyFailure(error: unknown): ImportResult["failure"] {
  if (error instanceof ArchiveError) return error.reason;
  return error instanceof StorageFullError ? "insufficientSpace" : "unreadable";
}

/** Lets the user choose a case ZIP or a backup, and imports it. */
export function useArchiveImport(): ArchiveImport {
  const services = useServices();
  const storage = useStorage();
  const { progress, runTask, cancelTask } = useCancellableTask(0);
  const [result, setResult] = useState<ImportResult | null>(null);

  async function importChosenFile(
    signal: AbortSignal,
    reportProgress: (fraction: number) => void,
    outcomes: CaseOutcome[],
  ): Promise<void> {
    const archivePath = createUniquePath(TEMPORARY_DIRECTORY, ".zip");
    try {
      if ((await services.documentPicker.pickZipFile(archivePath)) === "cancelled") return;
      await importArchive(storage, services, archivePath, {
        onCaseOutcome: (outcome) => outcomes.push(outcome),
        onProgress(fraction) {
          throwIfAborted(signal);
          reportProgress(fraction);
        },
      });
    } finally {
      await discardFiles(storage.fileStore, [archivePath]);
    }
  }

  async function startImport(): Promise<void> {
    const outcomes: CaseOutcome[] = [];
    let failure: ImportResult["failure"] = null;
    setResult(null);
    await runTask(
      (signal, reportProgress) => importChosenFile(signal, reportProgress, outcomes),
      (error) => {
        failure = classifyFailure(error);
      },
    );
    setResult({ outcomes, failure });
  }

  return { progress, result, startImport, cancelImport: cancelTask };
}
