import type { SqlExecutor } from "../../../core/database/sql";
import { deleteRecord, findRecord, upsertRecord, type Table } from "../../../core/database/table";
import { findingsSchema, type Findings } from "../domain/findings";

const findingsTable: Table<Findings> = { name: "findings", schema: findingsSchema, primaryKey: "caseId" };

export function findFindings(executor: SqlExecutor, caseId: string): Promise<Findings | null> {
  return findRecord(executor, findingsTable, caseId);
}

export function upsertFindings(executor: SqlExecutor, findings: Findings): Promise<void> {
  return upsertRecord(executor, findingsTable, findings);
}

export function deleteFindingsRow(executor: SqlExecutor, caseId: string): Promise<void> {
  return deleteRecord(executor, findingsTable, caseId);
}
