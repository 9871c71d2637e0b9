import type { SqlExecutor } from "../../../core/database/sql";
import {
  deleteRecord,
  getRecord,
  selectRecords,
  upsertRecord,
  type Table,
} from "../../../core/database/table";
import { osteotomyPlanSchema, type OsteotomyPlan } from "../domain/osteotomy-plan";

const planTable: Table<OsteotomyPlan> = {
  name: "plans",
  schema: osteotomyPlanSchema,
  primaryKey: "id",
  jsonColumns: ["hinge", "cutStart", "cutEnd", "femoralLevel", "options"],
};

const ORDER_BY_CREATION = "ORDER BY plans.createdAt, plans.rowid";

export function getPlan(executor: SqlExecutor, planId: string): Promise<OsteotomyPlan> {
  return getRecord(executor, planTable, planId);
}

export function listCasePlans(executor: SqlExecutor, caseId: string): Promise<OsteotomyPlan[]> {
  return selectRecords(executor, planTable, `WHERE caseId = ? ${ORDER_BY_CREATION}`, [caseId]);
}

export function listImagePlans(executor: SqlExecutor, imageId: string): Promise<OsteotomyPlan[]> {
  const clauses = `JOIN measurements ON measurements.id = sourceMeasurementId WHERE imageId = ?`;
  return selectRecords(executor, planTable, `${clauses} ${ORDER_BY_CREATION}`, [imageId]);
}

export function upsertPlan(executor: SqlExecutor, plan: OsteotomyPlan): Promise<void> {
  return upsertRecord(executor, planTable, plan);
}

export function deletePlanRow(executor: SqlExecutor, planId: string): Promise<void> {
  return deleteRecord(executor, planTable, planId);
}
