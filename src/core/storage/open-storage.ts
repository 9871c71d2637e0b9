import { createDatabase } from "../database/database";
import { getSchemaVersion, migrateDatabase } from "../database/migrate-database";
import { MissingDatabaseError } from "../errors";
import type { CoreServices } from "../services/core-services";
import {
  EXPORT_DIRECTORY,
  IMAGE_DIRECTORY,
  TEMPORARY_DIRECTORY,
  type FileStore,
} from "../services/file-store";
import type { AppStorage } from "./app-storage";
import { discardFiles } from "./file-transaction";
import { deleteUnreferencedFiles } from "./unreferenced-files";

type StorageServices = Pick<CoreServices, "database" | "fileStore" | "clock">;

/** A new database would make every existing image unreferenced, and the next launch would delete them. */
async function assertNoImageFiles(fileStore: FileStore): Promise<void> {
  const imagePaths = await fileStore.listFiles(IMAGE_DIRECTORY);
  if (imagePaths.length > 0) throw new MissingDatabaseError(imagePaths.length);
}

/** Opens and migrates the database, then removes the files that an earlier run left behind. */
export async function openStorage({
  database: databaseService,
  fileStore,
  clock,
}: StorageServices): Promise<AppStorage> {
  if (!(await databaseService.hasDatabaseFile())) await assertNoImageFiles(fileStore);

  const database = createDatabase(await databaseService.openConnection());
  try {
    if ((await getSchemaVersion(database)) === 0) await assertNoImageFiles(fileStore);
    await database.executeSql("PRAGMA secure_delete = ON");
    await migrateDatabase(database);
    // SQLite reads the schema on first use, and no table can be read when it is damaged.
    await database.executeSql("SELECT 1 FROM cases LIMIT 0");
  } catch (error) {
    await database.closeConnection();
    throw error;
  }

  await discardFiles(fileStore, [TEMPORARY_DIRECTORY, EXPORT_DIRECTORY]);
  // Runs in the background because its duration grows with the library. The next launch retries a failure.
  const startupCleanup = deleteUnreferencedFiles(database, fileStore).catch(() => undefined);
  return { database, fileStore, clock, startupCleanup };
}
