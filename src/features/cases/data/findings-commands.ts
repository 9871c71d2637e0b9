import { deleteDraft, type DraftScope } from "../../../core/drafts/draft-repository";
import type { AppStorage } from "../../../core/storage/app-storage";
import { isFindingsEmpty, type Findings } from "../domain/findings";
import { runProgressTransaction } from "./case-commands";
import { deleteFindingsRow, upsertFindings } from "./findings-repository";

export function getFindingsDraftScope(caseId: string): DraftScope {
  return { id: `findings:${caseId}`, caseId, imageId: null };
}

export function deleteFindings(storage: AppStorage, caseId: string): Promise<void> {
  return runProgressTransaction(storage, caseId, async (transaction) => {
    await deleteFindingsRow(transaction, caseId);
    await deleteDraft(transaction, getFindingsDraftScope(caseId).id);
  });
}

/** Findings without any content are deleted instead. */
export function saveFindings(storage: AppStorage, findings: Findings): Promise<void> {
  const { caseId } = findings;
  if (isFindingsEmpty(findings)) return deleteFindings(storage, caseId);
  return runProgressTransaction(storage, caseId, async (transaction) => {
    await upsertFindings(transaction, findings);
    await deleteDraft(transaction, getFindingsDraftScope(caseId).id);
  });
}
