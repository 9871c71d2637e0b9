import { existsSync } from "node:fs";
import { rm } from "node:fs/promises";
import { Database } from "node-sqlite3-wasm";
import type { SqlRow } from "../../../src/core/database/sql";
import type { DatabaseService } from "../../../src/core/services/core-services";

/** Real SQLite in the file at `path`, for tests that read or change the file's bytes. */
export function createFileDatabase(path: string): DatabaseService {
  return {
    hasDatabaseFile: async () => existsSync(path),
    deleteDatabaseFile: () => rm(path, { force: true }),
    async openConnection() {
      const database = new Database(path);
      database.exec("PRAGMA foreign_keys = OFF");
      return {
        executeSql: async (sql, parameters = []) => database.all(sql, [...parameters]) as SqlRow[],
        closeConnection: async () => database.close(),
      };
    },
  };
}
