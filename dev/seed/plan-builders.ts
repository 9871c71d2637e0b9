import type { CaseImage } from "../../src/features/images/domain/case-image";
import type { Measurement } from "../../src/features/measurement/domain/measurement";
import type { Cut } from "../../src/features/osteotomy/domain/cut";
import { createLimb } from "../../src/features/osteotomy/domain/limb";
import type { OsteotomyPlan, Procedure } from "../../src/features/osteotomy/domain/osteotomy-plan";
import { recomputePlan, type PlanDefinition } from "../../src/features/osteotomy/domain/recompute-plan";
import { getUsualCortex, getUsualCut } from "../../src/features/osteotomy/domain/usual-zones";
import { createSeedId, SEED_INSTANT } from "./record-builders";

/** The usual hinge and cut with which `procedure` corrects the deformity of a `coronalLimb` measurement. */
export function buildCut(measurement: Measurement, procedure: Procedure): Cut {
  const limb = createLimb(measurement.points);
  if (limb === null) throw new Error(`measurement.tool must be coronalLimb, received ${measurement.tool}`);
  const isVarus = (measurement.values.hka ?? 0) <= 0;
  return getUsualCut(limb, procedure, getUsualCortex(procedure, isVarus));
}

/** An opening HTO to 62.5% by default. Its results are computed from the parameters. */
export function buildPlan(
  measurement: Measurement,
  image: CaseImage,
  overrides: Partial<PlanDefinition> = {},
): OsteotomyPlan {
  const definition: PlanDefinition = {
    id: createSeedId(),
    caseId: image.caseId,
    sourceMeasurementId: measurement.id,
    ...buildCut(measurement, overrides.procedure ?? "HTO_open"),
    targetMode: "pct",
    targetValue: 62.5,
    options: {},
    createdAt: SEED_INSTANT,
    ...overrides,
  };
  const plan = recomputePlan(definition, measurement, image);
  if (plan === null) throw new Error(`planOsteotomy rejects overrides=${JSON.stringify(overrides)}`);
  return plan;
}

/** A closing DFO to an LDFA of 87°, then an opening HTO to 62.5%. */
export function buildDoubleLevelPlan(measurement: Measurement, image: CaseImage): OsteotomyPlan {
  return buildPlan(measurement, image, {
    femoralLevel: { ...buildCut(measurement, "DFO_close"), targetLdfa: 87 },
  });
}
