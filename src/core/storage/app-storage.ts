import type { Database } from "../database/database";
import type { Clock } from "../services/core-services";
import type { FileStore } from "../services/file-store";

/** The first parameter of every command that changes stored data. */
export interface AppStorage {
  database: Database;
  fileStore: FileStore;
  clock: Clock;
  /** Resolves when the start-up removal of unreferenced files has ended. Never rejects. */
  startupCleanup: Promise<void>;
}
