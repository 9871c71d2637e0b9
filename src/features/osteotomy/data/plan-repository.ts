import type { SqlExecutor } from "../../../core/database/sql";
import { getRecord, selectRecords, upsertRecord, type Table } from "../../../core/database/table";
import { osteotomyPlanSchema, type OsteotomyPlan } from "../domain/osteotomy-plan";

const planTable: Table<OsteotomyPlan> = {
  name: "plans",
  schema: osteotomyPlanSchema,
  primaryKey: "id",
  jsonColumns: ["hinge", "cutStart", "cutEnd", "femoralLevel", "options"],
};

export function getPlan(executor: SqlExecutor, planId: string): Promise<OsteotomyPlan> {
  return getRecord(executor, planTable, planId);
}

export function listCasePlans(executor: SqlExecutor, caseId: string): Promise<OsteotomyPlan[]> {
  return selectRecords(executor, planTable, "WHERE caseId = ? ORDER BY createdAt, rowid", [caseId]);
}

export function upsertPlan(executor: SqlExecutor, plan: OsteotomyPlan): Promise<void> {
  return upsertRecord(executor, planTable, plan);
}
