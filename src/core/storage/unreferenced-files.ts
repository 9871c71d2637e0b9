import type { SqlExecutor } from "../database/sql";
import { IMAGE_DIRECTORY, type FileStore } from "../services/file-store";
import { discardFiles } from "./file-transaction";

async function isImageTableIntact(executor: SqlExecutor): Promise<boolean> {
  const [row] = await executor.executeSql("PRAGMA integrity_check(images)");
  return row?.integrity_check === "ok";
}

/** Deletes the image files of interrupted saves and deletions. */
export async function deleteUnreferencedFiles(executor: SqlExecutor, fileStore: FileStore): Promise<void> {
  const rows = await executor.executeSql(
    `SELECT value AS path FROM json_each(?)
     WHERE value NOT IN (SELECT filePath FROM images) AND value NOT IN (SELECT thumbPath FROM images)`,
    [JSON.stringify(await fileStore.listFiles(IMAGE_DIRECTORY))],
  );
  const paths = rows.map((row) => String(row.path));
  // A damaged index hides a row without any error, and that row's files then look unreferenced.
  if (paths.length > 0 && (await isImageTableIntact(executor))) await discardFiles(fileStore, paths);
}
