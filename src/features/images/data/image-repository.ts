import type { SqlExecutor } from "../../../core/database/sql";
import { getRecord, selectRecords, upsertRecord, type Table } from "../../../core/database/table";
import { caseImageSchema, type CaseImage } from "../domain/case-image";

const imageTable: Table<CaseImage> = {
  name: "images",
  schema: caseImageSchema,
  primaryKey: "id",
  jsonColumns: ["calibration", "verticalLine", "redactions"],
};

export function getImage(executor: SqlExecutor, imageId: string): Promise<CaseImage> {
  return getRecord(executor, imageTable, imageId);
}

export function listCaseImages(executor: SqlExecutor, caseId: string): Promise<CaseImage[]> {
  return selectRecords(executor, imageTable, "WHERE caseId = ? ORDER BY createdAt, rowid", [caseId]);
}

export function upsertImage(executor: SqlExecutor, image: CaseImage): Promise<void> {
  return upsertRecord(executor, imageTable, image);
}
