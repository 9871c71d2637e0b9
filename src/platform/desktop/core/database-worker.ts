import initializeSqlite, { type Database, type SAHPoolUtil } from "@sqlite.org/sqlite-wasm";
import { expose } from "comlink";
import type { SqlRow, SqlValue } from "../../../core/database/sql";

const DATABASE_PATH = "/library.sqlite";
const LOCK_NAME = "osteaxis-database";
// After a reload, the previous page's worker can hold the lock for a moment.
const LOCK_TIMEOUT_MS = 3000;

// SQLite warns at start-up that it cannot install the "opfs" file system, which the app does not use.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });

const sqliteModule = initializeSqlite();
let hasLock = false;
let filePool: SAHPoolUtil;
let database: Database;

/** The worker holds the lock until it ends, and so for as long as it holds its file handles. */
function acquireLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

/** SQLite runs in a worker because OPFS offers synchronous access only there. */
const databaseWorker = {
  /** Resolves with false when another window holds the lock. */
  async installFileSystem(): Promise<boolean> {
    // Without the lock the installation would fail, and a failed one deletes the storage directory.
    hasLock ||= await acquireLock();
    if (hasLock) filePool = await (await sqliteModule).installOpfsSAHPoolVfs({ directory: "database" });
    return hasLock;
  },
  hasDatabaseFile: (): boolean => filePool.getFileNames().includes(DATABASE_PATH),
  deleteDatabaseFile(): void {
    filePool.getFileNames().forEach((fileName) => filePool.unlink(fileName));
  },
  openConnection(): void {
    database = new filePool.OpfsSAHPoolDb(DATABASE_PATH);
  },
  executeSql: (sql: string, parameters: readonly SqlValue[] = []): SqlRow[] =>
    database.selectObjects(sql, parameters.length > 0 ? [...parameters] : undefined) as SqlRow[],
  closeConnection: (): void => database.close(),
};

export type DatabaseWorker = typeof databaseWorker;

expose(databaseWorker);
