import type { SqlExecutor } from "../../../core/database/sql";
import { findDraft } from "../../../core/drafts/draft-repository";
import { getCase } from "../../cases/data/case-repository";
import type { Case } from "../../cases/domain/case";
import { getImage, listCaseImages } from "../../images/data/image-repository";
import type { CaseImage } from "../../images/domain/case-image";
import { getMeasurement, listCaseMeasurements } from "../../measurement/data/measurement-repository";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "../domain/osteotomy-plan";
import { planDraftSchema, type PlanDraft } from "../domain/plan-draft";
import { getPlanDraftId } from "./plan-commands";
import { getPlan } from "./plan-repository";

interface SourceIds {
  caseId: string;
  measurementId?: string;
  planId?: string;
}

/** The records on which one plan is edited. */
export interface PlannerSource {
  kind: "source";
  caseRecord: Case;
  image: CaseImage;
  measurement: Measurement;
  /** Null for a new plan. */
  plan: OsteotomyPlan | null;
  draftId: string;
  storedDraft: PlanDraft | null;
}

/** The records of a case that has no limb measurement, or several. Practice attempts are excluded. */
export interface SourceCandidates {
  kind: "candidates";
  caseRecord: Case;
  images: CaseImage[];
  limbMeasurements: Measurement[];
  hkaMeasurements: Measurement[];
}

async function loadSource(
  executor: SqlExecutor,
  measurementId: string,
  plan: OsteotomyPlan | null,
): Promise<PlannerSource> {
  const measurement = await getMeasurement(executor, measurementId);
  const image = await getImage(executor, measurement.imageId);
  const caseRecord = await getCase(executor, image.caseId);
  const draftId = getPlanDraftId(plan?.id ?? measurementId);
  const storedDraft = await findDraft(executor, draftId, planDraftSchema);
  return { kind: "source", caseRecord, image, measurement, plan, draftId, storedDraft };
}

export async function loadPlannerSource(
  executor: SqlExecutor,
  { caseId, measurementId, planId }: SourceIds,
): Promise<PlannerSource | SourceCandidates> {
  if (planId !== undefined) {
    const plan = await getPlan(executor, planId);
    return loadSource(executor, plan.sourceMeasurementId, plan);
  }

  const measurements = (await listCaseMeasurements(executor, caseId)).filter(
    ({ role }) => role !== "practice",
  );
  const limbMeasurements = measurements.filter(({ tool }) => tool === "coronalLimb");
  const [match, ...otherMatches] = limbMeasurements.filter(({ id }) => id === (measurementId ?? id));
  if (match && otherMatches.length === 0) return loadSource(executor, match.id, null);
  return {
    kind: "candidates",
    caseRecord: await getCase(executor, caseId),
    images: await listCaseImages(executor, caseId),
    limbMeasurements,
    hkaMeasurements: measurements.filter(({ tool }) => tool === "hka"),
  };
}
