import type { AppStorage } from "../../../core/storage/app-storage";
import { isFindingsEmpty, type Findings } from "../domain/findings";
import { runProgressTransaction } from "./case-commands";
import { deleteFindingsRow, upsertFindings } from "./findings-repository";

export function deleteFindings(storage: AppStorage, caseId: string): Promise<void> {
  return runProgressTransaction(storage, caseId, (transaction) => deleteFindingsRow(transaction, caseId));
}

/** Findings without any content are deleted instead. */
export function saveFindings(storage: AppStorage, findings: Findings): Promise<void> {
  if (isFindingsEmpty(findings)) return deleteFindings(storage, findings.caseId);
  return runProgressTransaction(storage, findings.caseId, (transaction) =>
    upsertFindings(transaction, findings),
  );
}
