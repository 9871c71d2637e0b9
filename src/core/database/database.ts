import { Mutex } from "async-mutex";
import { CorruptDatabaseError, getErrorMessage, StorageFullError } from "../errors";
import type { SqlConnection, SqlExecutor, SqlRow, SqlValue } from "./sql";

export interface Database extends SqlConnection {
  /**
   * Commits when `work` resolves and rolls back when it rejects.
   * `work` must use `transaction`: a call on the database itself waits for the transaction to end.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after every commit of `runTransaction`. Returns the function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void;
}

const CORRUPTION_PATTERN =
  /file is not a database|disk image is malformed|malformed database schema|unsupported file format/;

/** nitro-sqlite errors carry no result code, so they are identified by SQLite's message. */
function classifyError(error: unknown): unknown {
  const message = getErrorMessage(error);
  if (message.includes("database or disk is full")) return new StorageFullError(error);
  return CORRUPTION_PATTERN.test(message) ? new CorruptDatabaseError(message) : error;
}

/** Serializes access to `connection` and adds transactions to it. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();

  async function executeSql(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]> {
    try {
      return await connection.executeSql(sql, parameters);
    } catch (error) {
      throw classifyError(error);
    }
  }

  async function commitWork<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
    await executeSql("BEGIN IMMEDIATE");
    try {
      const result = await work({ executeSql });
      await executeSql("COMMIT");
      return result;
    } catch (error) {
      // SQLite rolls back by itself after SQLITE_FULL. ROLLBACK then fails, and must not replace `error`.
      await executeSql("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  return {
    executeSql: (sql, parameters) => mutex.runExclusive(() => executeSql(sql, parameters)),
    closeConnection: () => mutex.runExclusive(() => connection.closeConnection()),
    async runTransaction(work) {
      const result = await mutex.runExclusive(() => commitWork(work));
      commitListeners.forEach((listener) => listener());
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
