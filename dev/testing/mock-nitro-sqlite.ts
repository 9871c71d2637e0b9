// Replaces react-native-nitro-sqlite in adapter tests: real SQLite in a file, with the library's behavior.
import { DocumentDirectoryPath } from "@dr.pogodin/react-native-fs";
import { Database } from "node-sqlite3-wasm";
import type { SqlValue } from "../../src/core/database/sql";

interface MockConnection {
  executeAsync(sql: string, parameters: SqlValue[]): Promise<{ rows: { _array: unknown[] } }>;
  close(): void;
}

const openDatabases = new Map<string, Database>();

function closeConnection(name: string): void {
  const database = openDatabases.get(name);
  if (!database) throw new Error(`Database ${name} is not open.`);
  database.close();
  openDatabases.delete(name);
}

/** `location` is relative to the document directory. Only the first statement of `sql` runs. */
function openConnection({ name, location }: { name: string; location: string }): MockConnection {
  if (openDatabases.has(name)) throw new Error(`Database ${name} is already open.`);
  const database = new Database(`${DocumentDirectoryPath}/${location}/${name}`);
  openDatabases.set(name, database);
  database.exec("PRAGMA foreign_keys = OFF");
  return {
    executeAsync: async (sql, parameters) => ({ rows: { _array: database.all(sql, parameters) } }),
    close: () => closeConnection(name),
  };
}

export const NitroSQLite = { native: { close: closeConnection } };
export { openConnection as open };
