import type { SqlExecutor } from "../../../core/database/sql";
import {
  deleteRecord,
  getRecord,
  selectRecords,
  upsertRecord,
  type Table,
} from "../../../core/database/table";
import { measurementSchema, type Measurement } from "../domain/measurement";

const measurementTable: Table<Measurement> = {
  name: "measurements",
  schema: measurementSchema,
  primaryKey: "id",
  jsonColumns: ["points", "values", "options", "referenceValues"],
  booleanColumns: ["isHidden"],
};

const ORDER_BY_CREATION = "ORDER BY measurements.createdAt, measurements.rowid";

export function getMeasurement(executor: SqlExecutor, measurementId: string): Promise<Measurement> {
  return getRecord(executor, measurementTable, measurementId);
}

export function listImageMeasurements(executor: SqlExecutor, imageId: string): Promise<Measurement[]> {
  return selectRecords(executor, measurementTable, `WHERE imageId = ? ${ORDER_BY_CREATION}`, [imageId]);
}

export function listCaseMeasurements(executor: SqlExecutor, caseId: string): Promise<Measurement[]> {
  const clauses = `JOIN images ON images.id = imageId WHERE caseId = ? ${ORDER_BY_CREATION}`;
  return selectRecords(executor, measurementTable, clauses, [caseId]);
}

export function upsertMeasurement(executor: SqlExecutor, measurement: Measurement): Promise<void> {
  return upsertRecord(executor, measurementTable, measurement);
}

export function deleteMeasurementRow(executor: SqlExecutor, measurementId: string): Promise<void> {
  return deleteRecord(executor, measurementTable, measurementId);
}
