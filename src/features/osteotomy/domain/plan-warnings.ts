import { roundToDecimals } from "../../../core/i18n/formatter";
import { ADULT_MIN_AGE, hasReachedAge } from "../../measurement/domain/reference-range";
import type { Alignment } from "./limb";
import type { Procedure } from "./osteotomy-plan";
import { getBone } from "./procedure";

/** A warning compares and prints this many decimals at every precision setting: 95.3° must not read "95°". */
export const WARNING_DECIMAL_COUNT = 1;

const LIMITS = {
  correctionDeg: { min: 0, max: 20 },
  mpta: { min: 85, max: 95 },
  ldfa: { min: 85, max: 93 },
  residualHka: { min: -Infinity, max: 2 },
  varusHka: { min: -3, max: Infinity },
  plateauWidthMm: { min: 55, max: 105 },
};

/** In display order: a wrong scale invalidates the wedge height, so it comes first. */
const PLAN_WARNINGS = [
  "implausiblePlateauWidth",
  "increasedVarus",
  "opposedCuts",
  "largeCorrection",
  "mptaOutOfRange",
  "ldfaOutOfRange",
  "residualValgus",
] as const;

export type PlanWarning = (typeof PLAN_WARNINGS)[number];

interface WarningInput {
  cuts: readonly { procedure: Procedure; correctionDeg: number; rotationDeg: number }[];
  before: Alignment;
  after: Alignment;
  plateauWidthMm: number | null;
  age: number | null;
}

function isOutsideLimits(value: number, { min, max }: { min: number; max: number }): boolean {
  const roundedValue = roundToDecimals(value, WARNING_DECIMAL_COUNT);
  return roundedValue < min || roundedValue > max;
}

function getRoundedSign(value: number): number {
  return Math.sign(roundToDecimals(value, WARNING_DECIMAL_COUNT));
}

export function listPlanWarnings(input: WarningInput): PlanWarning[] {
  const { cuts, before, after, plateauWidthMm, age } = input;
  const cutBones = cuts.map((cut) => getBone(cut.procedure));
  const rotationSigns = cuts.map((cut) => getRoundedSign(cut.rotationDeg));
  const isAdult = hasReachedAge(age, ADULT_MIN_AGE);
  const conditions: Record<PlanWarning, boolean> = {
    implausiblePlateauWidth:
      isAdult && plateauWidthMm !== null && isOutsideLimits(plateauWidthMm, LIMITS.plateauWidthMm),
    // "What if" has no target, so a hinge and a cut on the wrong sides are not rejected there.
    increasedVarus: getRoundedSign(after.hka - before.hka) < 0 && isOutsideLimits(after.hka, LIMITS.varusHka),
    opposedCuts: rotationSigns.includes(1) && rotationSigns.includes(-1),
    largeCorrection: cuts.some((cut) => isOutsideLimits(cut.correctionDeg, LIMITS.correctionDeg)),
    mptaOutOfRange: cutBones.includes("tibia") && isOutsideLimits(after.mpta, LIMITS.mpta),
    ldfaOutOfRange: cutBones.includes("femur") && isOutsideLimits(after.ldfa, LIMITS.ldfa),
    residualValgus: before.hka > 0 && isOutsideLimits(after.hka, LIMITS.residualHka),
  };
  return PLAN_WARNINGS.filter((warning) => conditions[warning]);
}
