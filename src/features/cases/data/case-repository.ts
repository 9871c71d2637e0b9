import * as z from "zod";
import type { SqlExecutor } from "../../../core/database/sql";
import { deleteRecord, getRecord, upsertRecord, type Table } from "../../../core/database/table";
import { caseSchema, type Case } from "../domain/case";
import type { CaseProgress } from "../domain/case-status";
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

export function deleteCaseRow(executor: SqlExecutor, caseId: string): Promise<void> {
  return deleteRecord(executor, caseTable, caseId);
}

/** Returns the store paths of the case's images and thumbnails. */
export async function listCaseFilePaths(executor: SqlExecutor, caseId: string): Promise<string[]> {
  const rows = await executor.executeSql("SELECT filePath, thumbPath FROM images WHERE caseId = ?", [caseId]);
  return rows.flatMap((row) => [String(row.filePath), String(row.thumbPath)]);
}

export const CASE_RECORD_KINDS = [
  "images",
  "measurements",
  "annotations",
  "plans",
  "findings",
  "followUps",
] as const;

const recordCountsSchema = z.record(z.enum(CASE_RECORD_KINDS), z.number());

export async function countCaseRecords(
  executor: SqlExecutor,
  caseId: string,
): Promise<z.infer<typeof recordCountsSchema>> {
  const [row] = await executor.executeSql(
    `SELECT
       (SELECT count(*) FROM images WHERE caseId = target.id) AS images,
       (SELECT count(*) FROM measurements JOIN images ON images.id = imageId WHERE caseId = target.id) AS measurements,
       (SELECT count(*) FROM annotations JOIN images ON images.id = imageId WHERE caseId = target.id) AS annotations,
       (SELECT count(*) FROM plans WHERE caseId = target.id) AS plans,
       (SELECT count(*) FROM findings WHERE caseId = target.id) AS findings,
       (SELECT count(*) FROM followUps WHERE caseId = target.id) AS followUps
     FROM (SELECT ? AS id) AS target`,
    [caseId],
  );
  return recordCountsSchema.parse(row);
}

export async function getCaseProgress(executor: SqlExecutor, caseId: string): Promise<CaseProgress> {
  const [row] = await executor.executeSql(
    `SELECT
       EXISTS (SELECT 1 FROM findings WHERE caseId = ? AND procedureDate IS NOT NULL) AS hasProcedureDate,
       EXISTS (SELECT 1 FROM followUps WHERE caseId = ?) AS hasFollowUp`,
    [caseId, caseId],
  );
  return { hasProcedureDate: row?.hasProcedureDate === 1, hasFollowUp: row?.hasFollowUp === 1 };
}

export async function countCases(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.executeSql("SELECT count(*) AS caseCount FROM cases");
  return Number(row?.caseCount);
}
