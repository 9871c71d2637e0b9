import { ADULT_MIN_AGE, hasReachedAge } from "../../measurement/domain/reference-range";
import type { Alignment } from "./limb";
import type { Procedure } from "./osteotomy-plan";
import { getBone } from "./procedure";

/** Keeps a value that was solved to equal a limit from exceeding it by a rounding error. */
const TOLERANCE = 1e-6;

const LIMITS = {
  correctionDeg: { min: 0, max: 20 },
  mpta: { min: 85, max: 95 },
  ldfa: { min: 85, max: 93 },
  residualHka: { min: -Infinity, max: 2 },
  plateauWidthMm: { min: 55, max: 105 },
};

/** In display order: a wrong scale invalidates the wedge height, so it comes first. */
const PLAN_WARNINGS = [
  "implausiblePlateauWidth",
  "largeCorrection",
  "mptaOutOfRange",
  "ldfaOutOfRange",
  "residualValgus",
] as const;

export type PlanWarning = (typeof PLAN_WARNINGS)[number];

interface WarningInput {
  cuts: readonly { procedure: Procedure; correctionDeg: number }[];
  before: Alignment;
  after: Alignment;
  plateauWidthMm: number | null;
  age: number | null;
}

function isOutsideLimits(value: number, { min, max }: { min: number; max: number }): boolean {
  return value < min - TOLERANCE || value > max + TOLERANCE;
}

export function listPlanWarnings(input: WarningInput): PlanWarning[] {
  const { cuts, before, after, plateauWidthMm, age } = input;
  const cutBones = cuts.map((cut) => getBone(cut.procedure));
  const isAdult = hasReachedAge(age, ADULT_MIN_AGE);
  const conditions: Record<PlanWarning, boolean> = {
    implausiblePlateauWidth:
      isAdult && plateauWidthMm !== null && isOutsideLimits(plateauWidthMm, LIMITS.plateauWidthMm),
    largeCorrection: cuts.some((cut) => isOutsideLimits(cut.correctionDeg, LIMITS.correctionDeg)),
    mptaOutOfRange: cutBones.includes("tibia") && isOutsideLimits(after.mpta, LIMITS.mpta),
    ldfaOutOfRange: cutBones.includes("femur") && isOutsideLimits(after.ldfa, LIMITS.ldfa),
    residualValgus: before.hka > 0 && isOutsideLimits(after.hka, LIMITS.residualHka),
  };
  return PLAN_WARNINGS.filter((warning) => conditions[warning]);
}
