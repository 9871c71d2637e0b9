import { randomUUID } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { SqlExecutor } from "../../src/core/database/sql";
import type { DatabaseService } from "../../src/core/services/core-services";
import { createFileDatabase } from "../stand-ins/core/file-database";

export const PAGE_BYTE_COUNT = 4096;

const directory = mkdtempSync(join(tmpdir(), "osteaxis-"));

/** Pass to `afterAll` in every test file that imports this module. */
export function deleteDatabaseFiles(): void {
  rmSync(directory, { recursive: true });
}

export async function readDatabaseBytes(executor: SqlExecutor): Promise<Uint8Array> {
  const path = join(directory, randomUUID());
  await executor.executeSql("VACUUM INTO ?", [path]);
  return readFileSync(path);
}

export function createDatabaseFromBytes(bytes: Uint8Array): DatabaseService {
  const path = join(directory, randomUUID());
  writeFileSync(path, bytes);
  return createFileDatabase(path);
}

/** Returns a view of `bytes`. SQLite numbers pages from 1. */
export function getPage(bytes: Uint8Array, pageNumber: number): Uint8Array {
  return bytes.subarray((pageNumber - 1) * PAGE_BYTE_COUNT, pageNumber * PAGE_BYTE_COUNT);
}

/** Returns a copy of the database in which `damagePage` has changed the root page of a table or an index. */
export async function createDamagedDatabase(
  executor: SqlExecutor,
  objectName: string,
  damagePage: (page: Uint8Array) => unknown = (page) => page.fill(0),
): Promise<DatabaseService> {
  const bytes = await readDatabaseBytes(executor);
  const connection = await createDatabaseFromBytes(bytes).openConnection();
  const [row] = await connection.executeSql("SELECT rootpage FROM sqlite_schema WHERE name = ?", [
    objectName,
  ]);
  await connection.closeConnection();
  damagePage(getPage(bytes, Number(row?.rootpage)));
  return createDatabaseFromBytes(bytes);
}
