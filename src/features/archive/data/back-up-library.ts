import { strToU8 } from "fflate";
import type { SqlExecutor } from "../../../core/database/sql";
import { ignoreCorruption, RecordNotFoundError } from "../../../core/errors";
import { convertToCalendarDate } from "../../../core/i18n/calendar-date";
import { updatePreferences } from "../../../core/preferences/preferences-repository";
import type { AppServices } from "../../../core/services/app-services";
import { createUniquePath, EXPORT_DIRECTORY, TEMPORARY_DIRECTORY } from "../../../core/services/file-store";
import type { AppStorage } from "../../../core/storage/app-storage";
import { discardFiles } from "../../../core/storage/file-transaction";
import { loadCaseContents } from "../../report/data/load-case-contents";
import { BACKUP_MANIFEST_NAME } from "../domain/archive-index";
import { omitImages } from "../domain/omit-images";
import { stageCase } from "./stage-case";

/** A part ends with the case that reaches a limit. This keeps every file well within the import limits. */
const PART_LIMITS = { byteCount: 2e9, entryCount: 50_000 };

export interface BackupSummary {
  caseCount: number;
  fileCount: number;
  unreadableCaseCount: number;
  missingImageCount: number;
}

interface BackupOptions {
  /** Throwing ends the backup. */
  onProgress(fraction: number): void;
  signal?: AbortSignal;
  partLimits?: typeof PART_LIMITS;
}

interface StagedCase {
  byteCount: number;
  entryCount: number;
  missingImageCount: number;
}

/** Reads the table or, when one of its pages is damaged, the index of its primary key. */
async function listCaseIds(executor: SqlExecutor): Promise<string[]> {
  const rows =
    (await executor.executeSql("SELECT id FROM cases NOT INDEXED").catch(ignoreCorruption)) ??
    (await executor.executeSql("SELECT id FROM cases ORDER BY id"));
  return rows.map((row) => String(row.id));
}

/** Returns null for a case whose rows are damaged, so that the other cases are still saved. */
async function stageReadableCase(
  { database, fileStore }: AppStorage,
  caseId: string,
  directory: string,
): Promise<StagedCase | null> {
  const contents = await loadCaseContents(database, caseId).catch((error) =>
    // A damaged index can hide a row that the table holds.
    error instanceof RecordNotFoundError ? null : ignoreCorruption(error),
  );
  if (contents === null) return null;

  const missingImageIds = new Set<string>();
  let byteCount = 0;
  for (const image of contents.images) {
    const fileSize = await fileStore.getFileSize(image.filePath);
    if (fileSize) byteCount += fileSize;
    else missingImageIds.add(image.id);
  }
  await stageCase(
    fileStore,
    omitImages(contents, missingImageIds),
    `${directory}/cases/${caseId}`,
    (image, path) => fileStore.copyFile(image.filePath, path),
  );
  return { byteCount, entryCount: contents.images.length + 1, missingImageCount: missingImageIds.size };
}

/** Saves every case, not anonymized, where the user chooses. Resolves with null when the user cancels that. */
export async function backUpLibrary(
  storage: AppStorage,
  { archiver, documentPicker }: Pick<AppServices, "archiver" | "documentPicker">,
  { onProgress, signal, partLimits = PART_LIMITS }: BackupOptions,
): Promise<BackupSummary | null> {
  const { database, fileStore, clock } = storage;
  const createdAt = clock.getCurrentTime();
  const pendingCaseIds = await listCaseIds(database);
  const totalCaseCount = pendingCaseIds.length;
  const summary: BackupSummary = { caseCount: 0, fileCount: 0, unreadableCaseCount: 0, missingImageCount: 0 };

  async function stagePart(directory: string): Promise<void> {
    await fileStore.writeFile(`${directory}/${BACKUP_MANIFEST_NAME}`, strToU8(JSON.stringify({ createdAt })));
    let byteCount = 0;
    let entryCount = 0;
    while (
      pendingCaseIds.length > 0 &&
      byteCount < partLimits.byteCount &&
      entryCount < partLimits.entryCount
    ) {
      onProgress(1 - pendingCaseIds.length / totalCaseCount);
      const stagedCase = await stageReadableCase(storage, pendingCaseIds.pop() as string, directory);
      if (stagedCase === null) {
        summary.unreadableCaseCount += 1;
        continue;
      }
      summary.caseCount += 1;
      summary.missingImageCount += stagedCase.missingImageCount;
      byteCount += stagedCase.byteCount;
      entryCount += stagedCase.entryCount;
    }
  }

  function getFileName(): string {
    const isOnlyPart = summary.fileCount === 0 && pendingCaseIds.length === 0;
    return `osteaxis-backup-${convertToCalendarDate(createdAt)}${isOnlyPart ? "" : `-part-${summary.fileCount + 1}`}.zip`;
  }

  while (pendingCaseIds.length > 0) {
    const stagingDirectory = createUniquePath(TEMPORARY_DIRECTORY);
    const outputDirectory = createUniquePath(EXPORT_DIRECTORY);
    let isSaved = false;
    try {
      await stagePart(stagingDirectory);
      const archivePath = `${outputDirectory}/${getFileName()}`;
      await archiver.createArchive(stagingDirectory, archivePath, signal);
      isSaved = (await documentPicker.saveZipFile(archivePath)) === "saved";
    } finally {
      // A browser download reads the saved file later, so the next launch removes that one.
      await discardFiles(fileStore, isSaved ? [stagingDirectory] : [stagingDirectory, outputDirectory]);
    }
    if (!isSaved) return null;
    summary.fileCount += 1;
  }

  await updatePreferences(database, { lastBackupAt: createdAt.toISOString() }).catch(ignoreCorruption);
  return summary;
}
