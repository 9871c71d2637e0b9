import type { SqlExecutor } from "../../../core/database/sql";
import { deleteRecord, selectRecords, upsertRecord, type Table } from "../../../core/database/table";
import { annotationSchema, type Annotation } from "../domain/annotation";

const annotationTable: Table<Annotation> = {
  name: "annotations",
  schema: annotationSchema,
  primaryKey: "id",
  jsonColumns: ["geometry"],
};

const ORDER_BY_CREATION = "ORDER BY annotations.createdAt, annotations.rowid";

export function listImageAnnotations(executor: SqlExecutor, imageId: string): Promise<Annotation[]> {
  return selectRecords(executor, annotationTable, `WHERE imageId = ? ${ORDER_BY_CREATION}`, [imageId]);
}

export function listCaseAnnotations(executor: SqlExecutor, caseId: string): Promise<Annotation[]> {
  const clauses = `JOIN images ON images.id = imageId WHERE caseId = ? ${ORDER_BY_CREATION}`;
  return selectRecords(executor, annotationTable, clauses, [caseId]);
}

export function upsertAnnotation(executor: SqlExecutor, annotation: Annotation): Promise<void> {
  return upsertRecord(executor, annotationTable, annotation);
}

export function deleteAnnotationRow(executor: SqlExecutor, annotationId: string): Promise<void> {
  return deleteRecord(executor, annotationTable, annotationId);
}
