import type { SqlExecutor } from "../../../core/database/sql";
import type { AppServices } from "../../../core/services/app-services";
import { createUniquePath, TEMPORARY_DIRECTORY } from "../../../core/services/file-store";
import type { AppStorage } from "../../../core/storage/app-storage";
import { discardFiles } from "../../../core/storage/file-transaction";
import { ArchiveError, type ArchiveRefusal } from "../domain/archive-error";
import { indexArchive } from "../domain/archive-index";
import { parseCaseDocument } from "../domain/parse-case-document";
import { importCase } from "./import-case";

export type CaseOutcome =
  | { status: "imported"; caseId: string }
  | { status: "alreadyPresent" }
  | { status: "refused"; reason: ArchiveRefusal };

interface ImportListener {
  /** Throwing ends the import. The cases that were already reported stay. */
  onProgress(fraction: number): void;
  onCaseOutcome(outcome: CaseOutcome): void;
}

async function hasCase(executor: SqlExecutor, caseId: string): Promise<boolean> {
  return (await executor.executeSql("SELECT id FROM cases WHERE id = ?", [caseId])).length > 0;
}

/**
 * Imports a case ZIP as a new case, or restores the cases of a backup that the library lacks.
 * Rejects with `ArchiveError` when the whole archive is refused. A refused case does not stop the others.
 */
export async function importArchive(
  storage: AppStorage,
  { archiver, imageEditor }: Pick<AppServices, "archiver" | "imageEditor">,
  archivePath: string,
  { onProgress, onCaseOutcome }: ImportListener,
): Promise<void> {
  const { database, fileStore } = storage;
  const reader = await archiver
    .openArchive(archivePath)
    .catch(() => Promise.reject(new ArchiveError("notAnArchive")));
  const { isBackup, caseDocuments, entriesByName } = indexArchive(
    reader.entries,
    await fileStore.getFreeBytes(),
  );
  const documentDirectory = createUniquePath(TEMPORARY_DIRECTORY);
  const getDocumentPath = (index: number): string => `${documentDirectory}/${index}.json`;

  async function importDocument(directory: string, index: number): Promise<CaseOutcome> {
    try {
      const caseDocument = parseCaseDocument(await fileStore.readFile(getDocumentPath(index)));
      if (isBackup && (await hasCase(database, caseDocument.case.id))) return { status: "alreadyPresent" };
      const caseId = await importCase(storage, imageEditor, {
        caseDocument,
        reader,
        findEntry: (file) => entriesByName.get(directory + file),
        keepsCaseId: isBackup,
        reportProgress: (fraction) => onProgress((index + fraction) / caseDocuments.length),
      });
      return { status: "imported", caseId };
    } catch (error) {
      if (error instanceof ArchiveError) return { status: "refused", reason: error.reason };
      throw error;
    }
  }

  try {
    await reader.extractEntries(
      new Map(caseDocuments.map(({ entry }, index) => [entry.name, getDocumentPath(index)])),
    );
    for (const [index, { directory }] of caseDocuments.entries()) {
      onProgress(index / caseDocuments.length);
      onCaseOutcome(await importDocument(directory, index));
    }
  } finally {
    await discardFiles(fileStore, [documentDirectory]);
  }
}
