import { strToU8 } from "fflate";
import type { FileStore } from "../../../core/services/file-store";
import type { CaseImage } from "../../images/domain/case-image";
import type { CaseContents } from "../../report/domain/case-contents";
import {
  CASE_DOCUMENT_NAME,
  CASE_FORMAT_VERSION,
  caseDocumentSchema,
  getImageEntryStem,
} from "../domain/case-document";

/** Writes the JPEG that stands for `image` in the archive to the store path `destinationPath`. */
type OriginalWriter = (image: CaseImage, destinationPath: string) => Promise<void>;

/** Writes `case.json` and the case's originals, one at a time, into `directory`. */
export async function stageCase(
  fileStore: FileStore,
  { caseRecord, images, ...records }: CaseContents,
  directory: string,
  writeOriginal: OriginalWriter,
): Promise<void> {
  const archivedImages = [];
  for (const [index, image] of images.entries()) {
    const file = `${getImageEntryStem(image, index)}.jpg`;
    await writeOriginal(image, `${directory}/${file}`);
    archivedImages.push({ ...image, file, byteCount: await fileStore.getFileSize(`${directory}/${file}`) });
  }
  // Parsing drops the store paths, and guarantees that the importer's schema accepts the document.
  const caseDocument = caseDocumentSchema.parse({
    formatVersion: CASE_FORMAT_VERSION,
    case: caseRecord,
    images: archivedImages,
    ...records,
  });
  await fileStore.writeFile(
    `${directory}/${CASE_DOCUMENT_NAME}`,
    strToU8(JSON.stringify(caseDocument, null, 2)),
  );
}
