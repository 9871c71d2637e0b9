import { EXPORT_DIRECTORY, IMAGE_DIRECTORY, TEMPORARY_DIRECTORY } from "../../../core/services/file-store";
import type { AppStorage } from "../../../core/storage/app-storage";
import { discardFiles } from "../../../core/storage/file-transaction";

/** Every other table cascades from `cases`. */
const ROOT_TABLE_NAMES = ["cases", "drafts", "settings"];

export async function deleteAllData({ database, fileStore }: AppStorage): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const tableName of ROOT_TABLE_NAMES) await transaction.executeSql(`DELETE FROM ${tableName}`);
  });
  await discardFiles(fileStore, [IMAGE_DIRECTORY, EXPORT_DIRECTORY, TEMPORARY_DIRECTORY]);
}
