import { wrap } from "comlink";
import { DatabaseLockedError, StorageUnavailableError } from "../../../core/errors";
import type { DatabaseService } from "../../../core/services/core-services";
import type { DatabaseWorker } from "./database-worker";

async function requestPersistentStorage(): Promise<void> {
  try {
    await navigator.storage.getDirectory();
  } catch (error) {
    throw new StorageUnavailableError(error);
  }
  // Not awaited: Firefox resolves this only after the user answers its prompt.
  void navigator.storage.persist();
}

export function createDesktopDatabase(): DatabaseService {
  const worker = wrap<DatabaseWorker>(new Worker(new URL("./database-worker.ts", import.meta.url)));
  // The first attempt starts at once. Its failure is reported to the first caller, who may try again.
  let firstAttempt: Promise<boolean> | null = worker.installFileSystem();
  firstAttempt.catch(() => undefined);
  let isInstalled = false;

  async function installFileSystem(): Promise<void> {
    if (isInstalled) return;
    await requestPersistentStorage();
    const attempt = firstAttempt ?? worker.installFileSystem();
    firstAttempt = null;
    isInstalled = await attempt;
    if (!isInstalled) throw new DatabaseLockedError();
  }

  return {
    async hasDatabaseFile() {
      await installFileSystem();
      return worker.hasDatabaseFile();
    },
    deleteDatabaseFile: () => worker.deleteDatabaseFile(),
    async openConnection() {
      await installFileSystem();
      await worker.openConnection();
      return {
        executeSql: (sql, parameters) => worker.executeSql(sql, parameters),
        closeConnection: () => worker.closeConnection(),
      };
    },
  };
}
