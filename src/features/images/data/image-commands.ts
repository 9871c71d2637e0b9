import { deleteDraft } from "../../../core/drafts/draft-repository";
import type { AppStorage } from "../../../core/storage/app-storage";
import { discardFiles } from "../../../core/storage/file-transaction";
import { markCaseUpdated } from "../../cases/data/case-repository";
import type { CaseImage } from "../domain/case-image";
import { deleteImageRow, getImage, upsertImage } from "./image-repository";

/** The fields on which no measured value depends. */
type ImageChanges = Partial<Pick<CaseImage, "stage" | "takenAt" | "caption" | "redactions">>;

export function updateImage(
  { database, clock }: AppStorage,
  imageId: string,
  changes: ImageChanges,
  obsoleteDraftId?: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const image = await getImage(transaction, imageId);
    await upsertImage(transaction, { ...image, ...changes });
    if (obsoleteDraftId !== undefined) await deleteDraft(transaction, obsoleteDraftId);
    await markCaseUpdated(transaction, image.caseId, clock.getCurrentTime());
  });
}

/** Deletes an image with its measurements, annotations, plans and files. */
export async function deleteImage(
  { database, fileStore, clock }: AppStorage,
  imageId: string,
): Promise<void> {
  const { filePath, thumbPath } = await database.runTransaction(async (transaction) => {
    const image = await getImage(transaction, imageId);
    await deleteImageRow(transaction, imageId);
    await markCaseUpdated(transaction, image.caseId, clock.getCurrentTime());
    return image;
  });
  await discardFiles(fileStore, [filePath, thumbPath]);
}
