import type { SqlRow } from "../../src/core/database/sql";
import { EXPORT_DIRECTORY } from "../../src/core/services/file-store";
import { normalizeIds } from "../testing/create-test-library";
import type { TestStorage } from "../testing/create-test-storage";

export interface LibrarySnapshot {
  rowsByTable: Record<string, SqlRow[]>;
  fileSizesByPath: Record<string, number>;
}

/** Returns the schema, every row and every file. Exports are excluded, since they stay until the next launch. */
export async function readSnapshot({ database, files }: TestStorage): Promise<LibrarySnapshot> {
  const schema = await database.executeSql("SELECT type, name, sql FROM sqlite_schema ORDER BY name");
  const rowsByTable: Record<string, SqlRow[]> = {
    schema,
    version: await database.executeSql("PRAGMA user_version"),
  };
  for (const { name } of schema.filter(({ type }) => type === "table")) {
    rowsByTable[String(name)] = await database.executeSql(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  const fileSizes = [...files]
    .filter(([path]) => !path.startsWith(`${EXPORT_DIRECTORY}/`))
    .map(([path, bytes]) => [path, bytes.length]);
  return normalizeIds({ rowsByTable, fileSizesByPath: Object.fromEntries(fileSizes) });
}
