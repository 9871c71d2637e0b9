import { createUuid } from "../../../core/database/create-uuid";
import type { SqlExecutor } from "../../../core/database/sql";
import { deleteDraft } from "../../../core/drafts/draft-repository";
import type { AppStorage } from "../../../core/storage/app-storage";
import { markCaseUpdated } from "../../cases/data/case-repository";
import { getImage } from "../../images/data/image-repository";
import { getMeasurement } from "../../measurement/data/measurement-repository";
import type { OsteotomyPlan } from "../domain/osteotomy-plan";
import type { PlanParameters } from "../domain/plan-osteotomy";
import { recomputePlan, type PlanDefinition } from "../domain/recompute-plan";
import { deletePlanRow, getPlan, listImagePlans, upsertPlan } from "./plan-repository";

type PlanContent = PlanParameters & Pick<OsteotomyPlan, "caseId" | "sourceMeasurementId" | "options">;

/** `ownerId` is the id of the edited plan or, for a new plan, of its measurement. */
export function getPlanDraftId(ownerId: string): string {
  return `planner:${ownerId}`;
}

/** Computes `definition` from the stored measurement and calibration, so no stored result is stale. */
async function writePlan(transaction: SqlExecutor, definition: PlanDefinition): Promise<void> {
  const measurement = await getMeasurement(transaction, definition.sourceMeasurementId);
  const plan = recomputePlan(definition, measurement, await getImage(transaction, measurement.imageId));
  if (plan === null) {
    throw new Error(`planOsteotomy rejects planId=${definition.id} for measurementId=${measurement.id}`);
  }
  await upsertPlan(transaction, plan);
}

/** Call in the transaction that changes an image's calibration or measurements. Throws for a rejected plan. */
export async function recomputeImagePlans(transaction: SqlExecutor, imageId: string): Promise<void> {
  for (const plan of await listImagePlans(transaction, imageId)) await writePlan(transaction, plan);
}

/** Replaces the plan with `planId`, or creates a plan when it is null. */
export function savePlan(
  storage: AppStorage,
  planId: string | null,
  content: PlanContent,
  obsoleteDraftId?: string,
): Promise<void> {
  const currentTime = storage.clock.getCurrentTime();
  return storage.database.runTransaction(async (transaction) => {
    const { id, createdAt } =
      planId === null
        ? { id: await createUuid(transaction), createdAt: currentTime.toISOString() }
        : await getPlan(transaction, planId);
    await writePlan(transaction, { ...content, id, createdAt });
    if (obsoleteDraftId !== undefined) await deleteDraft(transaction, obsoleteDraftId);
    await markCaseUpdated(transaction, content.caseId, currentTime);
  });
}

export function duplicatePlan(storage: AppStorage, plan: OsteotomyPlan): Promise<void> {
  return savePlan(storage, null, plan);
}

export function deletePlan(storage: AppStorage, plan: OsteotomyPlan): Promise<void> {
  return storage.database.runTransaction(async (transaction) => {
    await deletePlanRow(transaction, plan.id);
    await deleteDraft(transaction, getPlanDraftId(plan.id));
    await markCaseUpdated(transaction, plan.caseId, storage.clock.getCurrentTime());
  });
}
