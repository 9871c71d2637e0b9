import type { AppServices } from "../../../core/services/app-services";
import { createUniquePath, EXPORT_DIRECTORY, IMAGE_DIRECTORY } from "../../../core/services/file-store";

/** Saves the image files of a library whose database cannot be read. */
export async function saveImageFiles({
  fileStore,
  archiver,
  documentPicker,
}: AppServices): Promise<"saved" | "cancelled" | "noImages"> {
  if ((await fileStore.listFiles(IMAGE_DIRECTORY)).length === 0) return "noImages";
  const archivePath = `${createUniquePath(EXPORT_DIRECTORY)}/osteaxis-images.zip`;
  await archiver.createArchive(IMAGE_DIRECTORY, archivePath);
  return documentPicker.saveZipFile(archivePath);
}

/** Deletes the database first: after an interruption, the remaining images lead back to the recovery screen. */
export async function eraseLibrary({
  database,
  fileStore,
}: Pick<AppServices, "database" | "fileStore">): Promise<void> {
  await database.deleteDatabaseFile();
  await fileStore.deletePath(IMAGE_DIRECTORY);
}
