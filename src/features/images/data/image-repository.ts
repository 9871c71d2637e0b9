import type { SqlExecutor } from "../../../core/database/sql";
import {
  deleteRecord,
  getRecord,
  selectRecords,
  upsertRecord,
  type Table,
} from "../../../core/database/table";
import { caseImageSchema, type CaseImage } from "../domain/case-image";
import type { ImageDependentCounts } from "../domain/describe-deletion";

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

export function deleteImageRow(executor: SqlExecutor, imageId: string): Promise<void> {
  return deleteRecord(executor, imageTable, imageId);
}

export async function countImageDependents(
  executor: SqlExecutor,
  imageId: string,
): Promise<ImageDependentCounts> {
  const [row] = await executor.executeSql(
    `SELECT
       (SELECT count(*) FROM measurements WHERE imageId = ?) AS measurements,
       (SELECT count(*) FROM annotations WHERE imageId = ?) AS annotations,
       (SELECT count(*) FROM plans JOIN measurements ON measurements.id = sourceMeasurementId
        WHERE imageId = ?) AS plans`,
    [imageId, imageId, imageId],
  );
  return {
    measurements: Number(row?.measurements),
    annotations: Number(row?.annotations),
    plans: Number(row?.plans),
  };
}
