import { NewerDatabaseError } from "../errors";
import type { Database } from "./database";
import { initialSchema } from "./migrations/001-initial-schema";
import type { SqlExecutor } from "./sql";

/** One SQL statement per element. */
export type Migration = readonly string[];

/** Append-only. `user_version` counts the migrations that a database has received. */
export const MIGRATIONS: readonly Migration[] = [initialSchema];

export async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.executeSql("PRAGMA user_version");
  return Number(row?.user_version);
}

/** Applies all pending migrations in one transaction, and leaves foreign keys enabled. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const storedVersion = await getSchemaVersion(database);
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

  if (storedVersion < migrations.length) {
    // With foreign keys enabled, rebuilding a table cascades and deletes its children.
    await database.executeSql("PRAGMA foreign_keys = OFF");
    await database.runTransaction(async (transaction) => {
      for (const statement of migrations.slice(storedVersion).flat()) await transaction.executeSql(statement);
      const violations = await transaction.executeSql("PRAGMA foreign_key_check");
      if (violations.length > 0) {
        throw new Error(`Migration failed foreign_key_check with violationCount=${violations.length}`);
      }
      await transaction.executeSql(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await database.executeSql("PRAGMA foreign_keys = ON");
}
