import type { SqlExecutor } from "../database/sql";
import type { FileStore } from "../services/file-store";
import type { AppStorage } from "./app-storage";

interface FileTransaction<Result> {
  /** Every path that `writeFiles` creates. */
  filePaths: readonly string[];
  writeFiles(): Promise<void>;
  writeRows(transaction: SqlExecutor): Promise<Result>;
}

/** Deletes paths that no row refers to. A failure is not reported, because the next launch removes them. */
export async function discardFiles(fileStore: FileStore, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deletePath(path)));
}

/** Writes files, verifies them and commits their rows. On failure neither files nor rows remain. */
export async function runFileTransaction<Result>(
  { database, fileStore, startupCleanup }: AppStorage,
  { filePaths, writeFiles, writeRows }: FileTransaction<Result>,
): Promise<Result> {
  // Until the commit the new files are unreferenced, and a running cleanup would delete them.
  await startupCleanup;
  try {
    await writeFiles();
    for (const path of filePaths) {
      if (!(await fileStore.getFileSize(path))) throw new Error(`File is missing or empty: path=${path}`);
    }
    return await database.runTransaction(writeRows);
  } catch (error) {
    await discardFiles(fileStore, filePaths);
    throw error;
  }
}
