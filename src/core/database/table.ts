import type * as z from "zod";
import { CorruptDatabaseError, RecordNotFoundError } from "../errors";
import type { SqlExecutor, SqlRow, SqlValue } from "./sql";

/** Maps records to the rows of one table. Columns have the names of the record's fields. */
export interface Table<Entity> {
  name: string;
  /** Validates every record that is written or read. */
  schema: z.ZodType<Entity>;
  primaryKey: keyof Entity & string;
  jsonColumns?: readonly (keyof Entity & string)[];
  booleanColumns?: readonly (keyof Entity & string)[];
}

function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === "string" || typeof value === "number") return value;
  return typeof value === "boolean" ? Number(value) : JSON.stringify(value);
}

function decodeRow<Entity>(table: Table<Entity>, row: SqlRow): Entity {
  const fields: Record<string, unknown> = { ...row };
  try {
    for (const column of table.jsonColumns ?? []) fields[column] = JSON.parse(String(row[column]));
    for (const column of table.booleanColumns ?? []) fields[column] = row[column] === 1;
    return table.schema.parse(fields);
  } catch {
    // Every record is validated when it is written, so an invalid one was damaged afterward.
    throw new CorruptDatabaseError(`invalid row in table ${table.name}, id=${row[table.primaryKey]}`);
  }
}

/** `clauses` is the constant SQL that follows `FROM <table>`. Values belong in `parameters`. */
export async function selectRecords<Entity>(
  executor: SqlExecutor,
  table: Table<Entity>,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Entity[]> {
  const rows = await executor.executeSql(`SELECT ${table.name}.* FROM ${table.name} ${clauses}`, parameters);
  return rows.map((row) => decodeRow(table, row));
}

export async function findRecord<Entity>(
  executor: SqlExecutor,
  table: Table<Entity>,
  id: SqlValue,
): Promise<Entity | null> {
  const [record] = await selectRecords(executor, table, `WHERE ${table.primaryKey} = ?`, [id]);
  return record ?? null;
}

/** Like `findRecord`, but throws `RecordNotFoundError` when no row has `id`. */
export async function getRecord<Entity>(
  executor: SqlExecutor,
  table: Table<Entity>,
  id: string,
): Promise<Entity> {
  const record = await findRecord(executor, table, id);
  if (record === null) throw new RecordNotFoundError(table.name, id);
  return record;
}

/** Inserts `record`, or updates the row with its primary key in place, which keeps the row's children. */
export async function upsertRecord<Entity extends object>(
  executor: SqlExecutor,
  table: Table<Entity>,
  record: Entity,
): Promise<void> {
  const validRecord = table.schema.parse(record);
  const columns = Object.keys(validRecord).map((column) => `"${column}"`);
  const placeholders = columns.map(() => "?");
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  await executor.executeSql(
    `INSERT INTO ${table.name} (${columns.join(", ")}) VALUES (${placeholders.join(", ")})
     ON CONFLICT (${table.primaryKey}) DO UPDATE SET ${assignments.join(", ")}`,
    Object.values(validRecord).map(encodeValue),
  );
}

export async function deleteRecord<Entity>(
  executor: SqlExecutor,
  table: Table<Entity>,
  id: SqlValue,
): Promise<void> {
  await executor.executeSql(`DELETE FROM ${table.name} WHERE ${table.primaryKey} = ?`, [id]);
}
