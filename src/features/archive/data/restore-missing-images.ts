import { ignoreCorruption } from "../../../core/errors";
import { createUniquePath, TEMPORARY_DIRECTORY, type FileStore } from "../../../core/services/file-store";
import type { ImageEditor } from "../../../core/services/image-services";
import type { AppStorage } from "../../../core/storage/app-storage";
import { discardFiles } from "../../../core/storage/file-transaction";
import { listCaseImages } from "../../images/data/image-repository";
import { writeThumbnail } from "../../images/data/write-thumbnail";
import type { CaseImage } from "../../images/domain/case-image";
import { rethrowAsRefusal } from "../domain/archive-error";
import type { ArchivedImage } from "../domain/case-document";
import { assertImageSize, extractImages } from "./archived-images";
import type { CaseSource } from "./import-case";

/** Whether the file at `path` is missing, or holds nothing but the first bytes of the file at `completePath`. */
async function isPrefixFile(fileStore: FileStore, path: string, completePath: string): Promise<boolean> {
  if (!(await fileStore.getFileSize(path))) return true;
  const completeBytes = await fileStore.readFile(completePath);
  return (await fileStore.readFile(path)).every((byte, index) => byte === completeBytes[index]);
}

/**
 * Replaces the missing or truncated image files of a case that the library holds, and returns their count.
 * It changes no row. An interruption leaves a truncated file, which the next restore replaces.
 */
export async function restoreMissingImages(
  { database, fileStore }: AppStorage,
  imageEditor: ImageEditor,
  source: CaseSource,
): Promise<number> {
  async function restoreImage(image: CaseImage, archivedImage: ArchivedImage): Promise<boolean> {
    const { filePath, thumbPath } = image;
    if (((await fileStore.getFileSize(filePath)) ?? 0) >= archivedImage.byteCount) return false;
    const extractedPath = createUniquePath(TEMPORARY_DIRECTORY, ".jpg");
    try {
      await extractImages(source, [archivedImage], () => extractedPath);
      await assertImageSize(fileStore, extractedPath, image);
      if (!(await isPrefixFile(fileStore, filePath, extractedPath))) return false;
      await discardFiles(fileStore, [filePath, thumbPath]);
      await writeThumbnail(imageEditor, { filePath: extractedPath, thumbPath }).catch((error) =>
        rethrowAsRefusal(error, "changedImage"),
      );
      await fileStore.copyFile(extractedPath, filePath);
      return true;
    } finally {
      await discardFiles(fileStore, [extractedPath]);
    }
  }

  const { case: caseRecord, images: archivedImages } = source.caseDocument;
  let restoredCount = 0;
  for (const image of (await listCaseImages(database, caseRecord.id).catch(ignoreCorruption)) ?? []) {
    const archivedImage = archivedImages.find(({ id }) => id === image.id);
    if (archivedImage && (await restoreImage(image, archivedImage))) restoredCount += 1;
  }
  return restoredCount;
}
