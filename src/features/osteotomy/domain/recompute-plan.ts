import type { CaseImage } from "../../images/domain/case-image";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "./osteotomy-plan";
import { planOsteotomy, type PlanParameters, type PlanResult } from "./plan-osteotomy";

type SourceMeasurement = Pick<Measurement, "points">;
type SourceImage = Pick<CaseImage, "pxPerMm">;

/** A plan without its results. */
export type PlanDefinition = PlanParameters &
  Pick<OsteotomyPlan, "id" | "caseId" | "sourceMeasurementId" | "options" | "createdAt">;

/** Runs `planOsteotomy` on stored records. `age` affects only the warnings. */
export function solvePlan(
  parameters: PlanParameters,
  measurement: SourceMeasurement,
  image: SourceImage,
  age: number | null = null,
): PlanResult {
  return planOsteotomy({ ...parameters, points: measurement.points, pxPerMm: image.pxPerMm, age });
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
  // An entered correction is stored as the HKA that it yields, so recalibration changes no angle.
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
