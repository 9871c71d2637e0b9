import { createUuid } from "../../../core/database/create-uuid";
import type { ImageEditor } from "../../../core/services/image-services";
import type { AppStorage } from "../../../core/storage/app-storage";
import { runFileTransaction } from "../../../core/storage/file-transaction";
import { markCaseUpdated } from "../../cases/data/case-repository";
import { getImagePaths, type CaseImage } from "../domain/case-image";
import { getScaleFields } from "../domain/edited-image";
import { parseImageDetails } from "../domain/image-details";
import type { PendingImage } from "../domain/pending-image";
import { upsertImage } from "./image-repository";
import { writeThumbnail } from "./write-thumbnail";

const STORED_QUALITY = 92;

function buildCaseImage(
  pendingImage: PendingImage,
  fields: Pick<CaseImage, "id" | "caseId" | "stage" | "createdAt">,
): CaseImage {
  const { file, scale, redactions } = pendingImage.history.present;
  return {
    ...fields,
    ...parseImageDetails({ ...pendingImage, stage: fields.stage }),
    ...getScaleFields(scale),
    ...getImagePaths(fields.id),
    widthPx: file.widthPx,
    heightPx: file.heightPx,
    verticalOffsetDeg: 0,
    verticalLine: null,
    redactions,
  };
}

async function writeImageFiles(
  imageEditor: ImageEditor,
  sourcePath: string,
  image: CaseImage,
): Promise<void> {
  const size = { width: image.widthPx, height: image.heightPx };
  await imageEditor.resizeImage({
    sourcePath,
    destinationPath: image.filePath,
    size,
    mode: "stretch",
    quality: STORED_QUALITY,
  });
  await writeThumbnail(imageEditor, image);
}

/** Stores every image with its thumbnail, or none. The working copies remain, so a failed save can be retried. */
export async function savePendingImages(
  storage: AppStorage,
  imageEditor: ImageEditor,
  pendingImages: readonly PendingImage[],
  sharedFields: Pick<CaseImage, "caseId" | "stage">,
): Promise<void> {
  const now = storage.clock.getCurrentTime();
  const entries = await Promise.all(
    pendingImages.map(async (pendingImage) => ({
      sourcePath: pendingImage.history.present.file.filePath,
      image: buildCaseImage(pendingImage, {
        ...sharedFields,
        id: await createUuid(storage.database),
        createdAt: now.toISOString(),
      }),
    })),
  );
  await runFileTransaction(storage, {
    filePaths: entries.flatMap(({ image }) => [image.filePath, image.thumbPath]),
    async writeFiles() {
      for (const { sourcePath, image } of entries) await writeImageFiles(imageEditor, sourcePath, image);
    },
    async writeRows(transaction) {
      for (const { image } of entries) await upsertImage(transaction, image);
      await markCaseUpdated(transaction, sharedFields.caseId, now);
    },
  });
}
