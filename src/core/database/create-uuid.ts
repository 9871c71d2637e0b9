import type { SqlExecutor } from "./sql";

const SELECT_UUID = `SELECT lower(
  hex(randomblob(4)) || '-' || hex(randomblob(2)) || '-4' || substr(hex(randomblob(2)), 2) || '-' ||
  substr('89ab', 1 + (random() & 3), 1) || substr(hex(randomblob(2)), 2) || '-' || hex(randomblob(6))
) AS uuid`;

/** Returns a version 4 UUID. The random bytes come from SQLite because Hermes has no `crypto`. */
export async function createUuid(executor: SqlExecutor): Promise<string> {
  const [row] = await executor.executeSql(SELECT_UUID);
  return String(row?.uuid);
}
