import { createUuid } from "../../../core/database/create-uuid";
import type { SqlExecutor } from "../../../core/database/sql";
import { deleteDraft, type DraftScope } from "../../../core/drafts/draft-repository";
import { EXPORT_DIRECTORY } from "../../../core/services/file-store";
import type { AppStorage } from "../../../core/storage/app-storage";
import { discardFiles } from "../../../core/storage/file-transaction";
import type { Case } from "../domain/case";
import type { CaseDetails } from "../domain/case-form";
import { getNextStatus, REOPENED_STATUS } from "../domain/case-status";
import { deleteCaseRow, getCase, getCaseProgress, listCaseFilePaths, upsertCase } from "./case-repository";

/** `caseId` is null for a new case. */
export function getCaseDraftScope(caseId: string | null): DraftScope {
  return { id: `case:${caseId ?? "new"}`, caseId, imageId: null };
}

/** Returns the new case's id. The same commit deletes its draft, so a restart cannot offer a duplicate. */
export function createCase({ database, clock }: AppStorage, details: CaseDetails): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const id = await createUuid(transaction);
    const createdAt = clock.getCurrentTime().toISOString();
    await upsertCase(transaction, {
      ...details,
      id,
      status: "planning",
      isSample: false,
      createdAt,
      updatedAt: createdAt,
    });
    await deleteDraft(transaction, getCaseDraftScope(null).id);
    return id;
  });
}

export function updateCase(
  { database, clock }: AppStorage,
  caseId: string,
  changes: CaseDetails | Pick<Case, "status">,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const updatedAt = clock.getCurrentTime().toISOString();
    await upsertCase(transaction, { ...(await getCase(transaction, caseId)), ...changes, updatedAt });
    if ("label" in changes) await deleteDraft(transaction, getCaseDraftScope(caseId).id);
  });
}

export function closeCase(storage: AppStorage, caseId: string): Promise<void> {
  return updateCase(storage, caseId, { status: "closed" });
}

export function reopenCase(storage: AppStorage, caseId: string): Promise<void> {
  return updateCase(storage, caseId, { status: REOPENED_STATUS });
}

/** Commits a change of findings or follow-ups together with the status that follows from it. */
export function runProgressTransaction(
  { database, clock }: AppStorage,
  caseId: string,
  writeRows: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const caseRecord = await getCase(transaction, caseId);
    const progressBefore = await getCaseProgress(transaction, caseId);
    await writeRows(transaction);
    const status = getNextStatus(
      caseRecord.status,
      progressBefore,
      await getCaseProgress(transaction, caseId),
    );
    await upsertCase(transaction, { ...caseRecord, status, updatedAt: clock.getCurrentTime().toISOString() });
  });
}

/** Deletes the case with every row and file under it, and the exports, which can hold a copy of it. */
export async function deleteCase({ database, fileStore }: AppStorage, caseId: string): Promise<void> {
  const filePaths = await database.runTransaction(async (transaction) => {
    const paths = await listCaseFilePaths(transaction, caseId);
    await deleteCaseRow(transaction, caseId);
    return paths;
  });
  await discardFiles(fileStore, [...filePaths, EXPORT_DIRECTORY]);
}
