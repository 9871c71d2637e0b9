import type { CaseImage } from "../../images/domain/case-image";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "./osteotomy-plan";
import { planOsteotomy, type PlanParameters, type PlanResult } from "./plan-osteotomy";

type SourceMeasurement = Pick<Measurement, "points">;
type SourceImage = Pick<CaseImage, "pxPerMm">;

/** A plan without its results. */
export type PlanDefinition = PlanParameters &
  Pick<OsteotomyPlan, "id" | "caseId" | "sourceMeasurementId" | "options" | "createdAt">;

/** The parameters of a draft, or a stored plan. */
type SolvablePlan = PlanParameters & Partial<Pick<OsteotomyPlan, "options" | "correctionDeg">>;

/** The HKA of a stored "What if" plan is a result, so it is the correction that stays when a landmark moves. */
function getEffectiveTarget(plan: SolvablePlan): Pick<PlanParameters, "targetMode" | "targetValue"> {
  const { targetMode, targetValue, options, correctionDeg } = plan;
  return targetMode === "hka" && options?.whatIfMode && correctionDeg !== undefined
    ? { targetMode: "angle", targetValue: correctionDeg }
    : { targetMode, targetValue };
}

/** Runs `planOsteotomy` on stored records. `age` affects only the warnings. */
export function solvePlan(
  plan: SolvablePlan,
  measurement: SourceMeasurement,
  image: SourceImage,
  age: number | null = null,
): PlanResult {
  return planOsteotomy({
    ...plan,
    ...getEffectiveTarget(plan),
    points: measurement.points,
    pxPerMm: image.pxPerMm,
    age,
  });
}

/** Returns the record of `plan` with every result computed again, or null when the planner rejects it. */
export function recomputePlan(
  plan: PlanDefinition,
  measurement: SourceMeasurement,
  image: SourceImage,
): OsteotomyPlan | null {
  const result = solvePlan(plan, measurement, image);
  if (!result.ok) return null;

  const { postWeightBearingLine, ...storedValues } = result.values;
  const { targetMode, targetValue, options, femoralLevel } = plan;
  const [firstCut] = result.cuts;
  // The record's `targetMode` is `pct` or `hka`, so an entered correction is stored with the HKA that it yields.
  const storedTarget =
    targetMode === "pct" || targetMode === "hka"
      ? { targetMode, targetValue }
      : {
          targetMode: "hka" as const,
          targetValue: storedValues.postHKA,
          options: { ...options, whatIfMode: targetMode },
        };
  return {
    ...plan,
    ...storedTarget,
    ...storedValues,
    cutStart: plan.hinge,
    femoralLevel:
      femoralLevel && firstCut
        ? { ...femoralLevel, correctionDeg: firstCut.correctionDeg, wedgeMm: firstCut.wedgeMm }
        : null,
  };
}
