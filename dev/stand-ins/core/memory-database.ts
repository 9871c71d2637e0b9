import { Database } from "node-sqlite3-wasm";
import type { SqlRow } from "../../../src/core/database/sql";
import type { DatabaseService } from "../../../src/core/services/core-services";

/** Real SQLite in memory. Its committed content outlives a connection, as a file's does. */
export function createMemoryDatabase(): DatabaseService {
  let storedDatabase: Database | undefined;
  return {
    hasDatabaseFile: async () => storedDatabase !== undefined,
    async deleteDatabaseFile() {
      storedDatabase = undefined;
    },
    async openConnection() {
      const database = (storedDatabase ??= new Database(":memory:"));
      // A new connection has no open transaction, and foreign keys are off.
      if (database.inTransaction) database.exec("ROLLBACK");
      database.exec("PRAGMA foreign_keys = OFF");
      return {
        executeSql: async (sql, parameters = []) => database.all(sql, [...parameters]) as SqlRow[],
        closeConnection: async () => undefined,
      };
    },
  };
}
