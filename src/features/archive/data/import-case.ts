import { createUuid } from "../../../core/database/create-uuid";
import type { SqlExecutor } from "../../../core/database/sql";
import type { ArchiveEntry, ArchiveReader } from "../../../core/services/archive-services";
import type { FileStore } from "../../../core/services/file-store";
import type { ImageEditor } from "../../../core/services/image-services";
import type { AppStorage } from "../../../core/storage/app-storage";
import { runFileTransaction } from "../../../core/storage/file-transaction";
import { writeThumbnail } from "../../images/data/write-thumbnail";
import { getImagePaths, type CaseImage } from "../../images/domain/case-image";
import { imageDimensionsFromData } from "image-dimensions";
import { ArchiveError } from "../domain/archive-error";
import { assertSafeName } from "../domain/archive-index";
import type { ArchivedImage, CaseDocument } from "../domain/case-document";
import { rebuildCase } from "../domain/rebuild-case";
import { listRecordIds, replaceRecordIds } from "../domain/record-ids";
import { insertRecords } from "./insert-records";

export interface CaseSource {
  caseDocument: CaseDocument;
  reader: ArchiveReader;
  /** `file` is relative to `case.json`. */
  findEntry(file: string): ArchiveEntry | undefined;
  /** A restored case keeps its id, by which a later restore recognizes it. */
  keepsCaseId: boolean;
  /** Called before each image. Throwing ends the import and removes its files. */
  reportProgress(fraction: number): void;
}

/** New ids guarantee that an import overwrites no existing row or file. */
async function assignNewIds(
  executor: SqlExecutor,
  { caseDocument, keepsCaseId }: CaseSource,
): Promise<CaseDocument> {
  const newIds = new Map<string, string>();
  for (const id of listRecordIds(caseDocument)) newIds.set(id, await createUuid(executor));
  if (keepsCaseId) newIds.delete(caseDocument.case.id);
  return replaceRecordIds(caseDocument, newIds);
}

function mapEntriesToPaths(images: readonly ArchivedImage[], { findEntry }: CaseSource): Map<string, string> {
  const destinationPaths = new Map<string, string>();
  for (const image of images) {
    assertSafeName(image.file);
    const entry = findEntry(image.file);
    if (entry === undefined) throw new ArchiveError("missingImage");
    if (entry.byteCount !== image.byteCount)
      throw new ArchiveError("changedImage", `byteCount=${entry.byteCount}`);
    if (destinationPaths.has(entry.name)) throw new ArchiveError("invalidCase", "two images name one file");
    destinationPaths.set(entry.name, getImagePaths(image.id).filePath);
  }
  return destinationPaths;
}

/** Landmarks are in pixels, so they hold only for a file of the recorded size. */
async function assertImageSize(fileStore: FileStore, image: CaseImage): Promise<void> {
  const header = imageDimensionsFromData(await fileStore.readFile(image.filePath));
  if (header?.width !== image.widthPx || header.height !== image.heightPx) {
    throw new ArchiveError("changedImage", `width=${header?.width}, height=${header?.height}`);
  }
}

/** Stores one case of an archive completely or not at all, and returns its id. */
export async function importCase(
  storage: AppStorage,
  imageEditor: ImageEditor,
  source: CaseSource,
): Promise<string> {
  const caseDocument = await assignNewIds(storage.database, source);
  const { caseRecord, findings, ...records } = rebuildCase(caseDocument);
  const destinationPaths = mapEntriesToPaths(caseDocument.images, source);

  await runFileTransaction(storage, {
    filePaths: records.images.flatMap((image) => [image.filePath, image.thumbPath]),
    async writeFiles() {
      await source.reader.extractEntries(destinationPaths);
      for (const [index, image] of records.images.entries()) {
        source.reportProgress(index / records.images.length);
        await assertImageSize(storage.fileStore, image);
        await writeThumbnail(imageEditor, image);
      }
    },
    writeRows: (transaction) =>
      insertRecords(transaction, { ...records, cases: [caseRecord], findings: findings ? [findings] : [] }),
  });
  return caseRecord.id;
}
