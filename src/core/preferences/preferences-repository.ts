import * as z from "zod";
import type { Database } from "../database/database";
import type { SqlExecutor } from "../database/sql";
import { findRecord, upsertRecord, type Table } from "../database/table";
import { ignoreCorruption } from "../errors";
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from "./preferences";

const SETTINGS_ROW_ID = 1;

const settingsTable: Table<Preferences & { id: number }> = {
  name: "settings",
  schema: preferencesSchema.extend({ id: z.number() }),
  primaryKey: "id",
  booleanColumns: ["stylusOnly"],
};

/** Returns the defaults for a damaged row, which the next update replaces. */
export async function getPreferences(executor: SqlExecutor): Promise<Preferences> {
  return (
    (await findRecord(executor, settingsTable, SETTINGS_ROW_ID).catch(ignoreCorruption)) ??
    DEFAULT_PREFERENCES
  );
}

export function updatePreferences(database: Database, changes: Partial<Preferences>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const preferences = await getPreferences(transaction);
    await upsertRecord(transaction, settingsTable, { ...preferences, ...changes, id: SETTINGS_ROW_ID });
  });
}
