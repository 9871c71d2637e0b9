import { createUuid } from "../../../core/database/create-uuid";
import type { SqlExecutor } from "../../../core/database/sql";
import type { ImageEditor } from "../../../core/services/image-services";
import type { AppStorage } from "../../../core/storage/app-storage";
import { runFileTransaction } from "../../../core/storage/file-transaction";
import { writeThumbnail } from "../../images/data/write-thumbnail";
import { getImagePaths } from "../../images/domain/case-image";
import { rethrowAsRefusal } from "../domain/archive-error";
import type { CaseDocument } from "../domain/case-document";
import { rebuildCase } from "../domain/rebuild-case";
import { listRecordIds, replaceRecordIds } from "../domain/record-ids";
import { assertImageSize, extractImages, type ImageSource } from "./archived-images";
import { insertRecords } from "./insert-records";

export interface CaseSource extends ImageSource {
  caseDocument: CaseDocument;
  isBackup: boolean;
  /** Called before each image. Throwing ends the import and removes its files. */
  reportProgress(fraction: number): void;
}

async function hasImage(executor: SqlExecutor, imageId: string): Promise<boolean> {
  return (await executor.executeSql("SELECT id FROM images WHERE id = ?", [imageId])).length > 0;
}

/**
 * New ids guarantee that an import overwrites no existing row or file. A restored case and its images keep
 * their ids where those are free, so that a later restore recognizes them.
 */
async function assignNewIds(
  executor: SqlExecutor,
  { caseDocument, isBackup }: CaseSource,
): Promise<CaseDocument> {
  const newIds = new Map<string, string>();
  for (const id of listRecordIds(caseDocument)) newIds.set(id, await createUuid(executor));
  if (isBackup) {
    newIds.delete(caseDocument.case.id);
    for (const { id } of caseDocument.images) if (!(await hasImage(executor, id))) newIds.delete(id);
  }
  return replaceRecordIds(caseDocument, newIds);
}

/** Stores one case of an archive completely or not at all, and returns its id. */
export async function importCase(
  storage: AppStorage,
  imageEditor: ImageEditor,
  source: CaseSource,
): Promise<string> {
  const caseDocument = await assignNewIds(storage.database, source);
  const { caseRecord, findings, ...records } = rebuildCase(caseDocument);

  await runFileTransaction(storage, {
    filePaths: records.images.flatMap((image) => [image.filePath, image.thumbPath]),
    async writeFiles() {
      await extractImages(source, caseDocument.images, ({ id }) => getImagePaths(id).filePath);
      for (const [index, image] of records.images.entries()) {
        source.reportProgress(index / records.images.length);
        await assertImageSize(storage.fileStore, image.filePath, image);
        await writeThumbnail(imageEditor, image).catch((error) => rethrowAsRefusal(error, "changedImage"));
      }
    },
    writeRows: (transaction) =>
      insertRecords(transaction, { ...records, cases: [caseRecord], findings: findings ? [findings] : [] }),
  });
  return caseRecord.id;
}
