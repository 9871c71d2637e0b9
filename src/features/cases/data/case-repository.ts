import * as z from "zod";
import type { SqlExecutor } from "../../../core/database/sql";
import { getRecord, upsertRecord, type Table } from "../../../core/database/table";
import { caseSchema, type Case } from "../domain/case";
import { normalizeSearchText } from "../domain/search-text";

const caseTable: Table<Case> = {
  name: "cases",
  schema: caseSchema,
  primaryKey: "id",
  booleanColumns: ["isSample"],
};

const searchableCaseTable: Table<Case & { searchText: string }> = {
  ...caseTable,
  schema: caseSchema.extend({ searchText: z.string() }),
};

export function getCase(executor: SqlExecutor, caseId: string): Promise<Case> {
  return getRecord(executor, caseTable, caseId);
}

export function upsertCase(executor: SqlExecutor, caseRecord: Case): Promise<void> {
  const searchText = normalizeSearchText(`${caseRecord.label} ${caseRecord.diagnosis ?? ""}`);
  return upsertRecord(executor, searchableCaseTable, { ...caseRecord, searchText });
}

/** Every transaction that changes a record under a case calls this. */
export async function markCaseUpdated(executor: SqlExecutor, caseId: string, updatedAt: Date): Promise<void> {
  await executor.executeSql("UPDATE cases SET updatedAt = ? WHERE id = ?", [updatedAt.toISOString(), caseId]);
}
