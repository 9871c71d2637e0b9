import type { SqlExecutor } from "../../../core/database/sql";
import { StorageFullError } from "../../../core/errors";
import type { AppServices } from "../../../core/services/app-services";
import { createUniquePath, TEMPORARY_DIRECTORY } from "../../../core/services/file-store";
import type { AppStorage } from "../../../core/storage/app-storage";
import { discardFiles } from "../../../core/storage/file-transaction";
import { ArchiveError, rethrowAsRefusal, type ArchiveRefusal } from "../domain/archive-error";
import { indexArchive, type DocumentLocation } from "../domain/archive-index";
import { parseCaseDocument } from "../domain/parse-case-document";
import { importCase, type CaseSource } from "./import-case";
import { restoreMissingImages } from "./restore-missing-images";

export type CaseOutcome =
  | { status: "imported"; caseId: string }
  | { status: "alreadyPresent" }
  | { status: "imagesRestored"; imageCount: number }
  | { status: "refused"; reason: ArchiveRefusal };

interface ImportListener {
  /** Throwing ends the import. The cases that were already reported stay. */
  onProgress(fraction: number): void;
  onCaseOutcome(outcome: CaseOutcome): void;
}

async function hasCase(executor: SqlExecutor, caseId: string): Promise<boolean> {
  return (await executor.executeSql("SELECT id FROM cases WHERE id = ?", [caseId])).length > 0;
}

async function storeCase(
  storage: AppStorage,
  imageEditor: AppServices["imageEditor"],
  source: CaseSource,
): Promise<CaseOutcome> {
  if (source.isBackup && (await hasCase(storage.database, source.caseDocument.case.id))) {
    const imageCount = await restoreMissingImages(storage, imageEditor, source);
    return imageCount === 0 ? { status: "alreadyPresent" } : { status: "imagesRestored", imageCount };
  }
  return { status: "imported", caseId: await importCase(storage, imageEditor, source) };
}

/**
 * Imports a case ZIP as a new case, or restores the cases and image files of a backup that the library lacks.
 * Rejects with `ArchiveError` when the whole archive is refused. A refused case does not stop the others.
 */
export async function importArchive(
  storage: AppStorage,
  { archiver, imageEditor }: Pick<AppServices, "archiver" | "imageEditor">,
  archivePath: string,
  { onProgress, onCaseOutcome }: ImportListener,
): Promise<void> {
  const { fileStore } = storage;
  const reader = await archiver
    .openArchive(archivePath)
    .catch((error) => rethrowAsRefusal(error, "notAnArchive"));
  const { isBackup, caseDocuments, entriesByName } = indexArchive(
    reader.entries,
    await fileStore.getFreeBytes(),
  );
  const documentDirectory = createUniquePath(TEMPORARY_DIRECTORY);
  const getDocumentPath = (index: number): string => `${documentDirectory}/${index}.json`;

  /** Resolves with whether every document is intact. One call is much faster on a phone than one per case. */
  function extractAllDocuments(): Promise<boolean> {
    const paths = new Map(caseDocuments.map(({ entry }, index) => [entry.name, getDocumentPath(index)]));
    return reader.extractEntries(paths).then(
      () => true,
      (error) => (error instanceof StorageFullError ? Promise.reject(error) : false),
    );
  }

  async function importDocument(
    { directory, entry }: DocumentLocation,
    index: number,
    isExtracted: boolean,
  ): Promise<CaseOutcome> {
    const documentPath = getDocumentPath(index);
    try {
      if (!isExtracted) {
        await fileStore.deletePath(documentPath);
        await reader
          .extractEntries(new Map([[entry.name, documentPath]]))
          .catch((error) => rethrowAsRefusal(error, "invalidCase"));
      }
      return await storeCase(storage, imageEditor, {
        caseDocument: parseCaseDocument(await fileStore.readFile(documentPath)),
        reader,
        findEntry: (file) => entriesByName.get(directory + file),
        isBackup,
        reportProgress: (fraction) => onProgress((index + fraction) / caseDocuments.length),
      });
    } catch (error) {
      if (error instanceof ArchiveError) return { status: "refused", reason: error.reason };
      throw error;
    }
  }

  try {
    const isExtracted = await extractAllDocuments();
    for (const [index, location] of caseDocuments.entries()) {
      onProgress(index / caseDocuments.length);
      onCaseOutcome(await importDocument(location, index, isExtracted));
    }
  } finally {
    await discardFiles(fileStore, [documentDirectory]);
  }
}
