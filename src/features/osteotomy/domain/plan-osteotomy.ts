import { rotatePoint } from "../../../core/geometry/angle";
import { computeDistance, type Point } from "../../../core/geometry/point";
import type { LandmarkPoint } from "../../measurement/domain/measurement";
import {
  computeWedgeAngle,
  computeWedgeHeight,
  findCutRejection,
  getRotationSign,
  getWedgeCortex,
  type Cut,
  type CutRejection,
} from "./cut";
import {
  computePlateauWidth,
  createMeasuredLimb,
  measureLimb,
  rotateDistalLandmarks,
  type Limb,
  type MeasuredLimb,
} from "./limb";
import { WHAT_IF_MODES } from "./osteotomy-plan";
import { listPlanWarnings, type PlanWarning } from "./plan-warnings";
import { getBone, type Bone, type Cortex } from "./procedure";
import { solveHkaChange, solveWeightBearingLine } from "./solve-rotation";

export const MAX_CORRECTION_DEG = 45;
export const TARGET_MODES = ["pct", "hka", ...WHAT_IF_MODES] as const;

/** A smaller rotation has no direction, and so neither opens nor closes a wedge. */
const ZERO_ROTATION_DEG = 1e-6;

/** `angle` and `wedge` give the correction itself, in degrees or in mm. */
export type TargetMode = (typeof TARGET_MODES)[number];

export interface PlanParameters extends Cut {
  targetMode: TargetMode;
  targetValue: number;
  /** A DFO that precedes the plan's own cut. All points are given on the uncorrected image. */
  femoralLevel?: (Cut & { targetLdfa: number }) | null;
}

interface PlanInput extends PlanParameters {
  points: readonly LandmarkPoint[];
  /** Ignored: the cut starts at `hinge`. */
  cutStart?: Point;
  pxPerMm: number | null;
  /** Unknown counts as adult. */
  age?: number | null;
}

export interface SolvedCut extends Cut {
  /** The rotation of the distal segment, positive clockwise on screen. */
  rotationDeg: number;
  correctionDeg: number;
  wedgeMm: number | null;
  /** In mm, or in px when `pxPerMm` is null. */
  cutLength: number;
  cortex: Cortex;
}

export interface PlanSolution {
  ok: true;
  /** In a double-level plan, `correctionDeg` and `wedgeMm` are those of the HTO. */
  values: {
    correctionDeg: number;
    wedgeMm: number | null;
    postHKA: number;
    postMPTA: number;
    postLDFA: number;
    postWeightBearingLine: number;
  };
  warnings: PlanWarning[];
  /** From proximal to distal, with their points on the uncorrected image. */
  cuts: SolvedCut[];
  before: MeasuredLimb;
  after: MeasuredLimb;
  plateauWidthMm: number | null;
}

interface PlanRejection {
  ok: false;
  reason: CutRejection | "invalidLimb" | "wedgeTypeMismatch" | "targetUnreachable" | "calibrationRequired";
  /** The bone of the rejected cut. */
  bone: Bone;
}

export type PlanResult = PlanSolution | PlanRejection;

/** In mode `hka`, `value` is the change of HKA that one cut must make. */
interface CutTarget {
  mode: TargetMode;
  value: number;
}

interface CorrectedLevel {
  ok: true;
  limb: Limb;
  cut: SolvedCut;
}

function solveRotation(
  limb: Limb,
  cut: Cut,
  { mode, value }: CutTarget,
  pxPerMm: number | null,
): number | null {
  const bone = getBone(cut.procedure);
  switch (mode) {
    case "pct":
      return solveWeightBearingLine(limb, bone, cut.hinge, value);
    case "hka":
      return solveHkaChange(limb, bone, cut.hinge, value);
    case "angle":
      return getRotationSign(limb, cut) * value;
    case "wedge":
      return pxPerMm === null
        ? null
        : getRotationSign(limb, cut) *
            computeWedgeAngle(computeDistance(cut.hinge, cut.cutEnd), value, pxPerMm);
  }
}

function correctLevel(
  limb: Limb,
  cut: Cut,
  target: CutTarget,
  pxPerMm: number | null,
): CorrectedLevel | PlanRejection {
  const { procedure, hinge, cutEnd } = cut;
  const bone = getBone(procedure);
  const cutRejection = findCutRejection(limb, cut);
  if (cutRejection !== null) return { ok: false, reason: cutRejection, bone };
  if (target.mode === "wedge" && pxPerMm === null) return { ok: false, reason: "calibrationRequired", bone };

  const rotationDeg = solveRotation(limb, cut, target, pxPerMm);
  if (rotationDeg === null || Math.abs(rotationDeg) > MAX_CORRECTION_DEG + ZERO_ROTATION_DEG) {
    return { ok: false, reason: "targetUnreachable", bone };
  }
  if (rotationDeg * getRotationSign(limb, cut) < -ZERO_ROTATION_DEG) {
    return { ok: false, reason: "wedgeTypeMismatch", bone };
  }

  const correctionDeg = Math.abs(rotationDeg);
  const cutLengthPx = computeDistance(hinge, cutEnd);
  const wedgeMm = computeWedgeHeight(cutLengthPx, correctionDeg, pxPerMm);
  const cutLength = cutLengthPx / (pxPerMm ?? 1);
  const cortex = getWedgeCortex(limb, cut);
  return {
    ok: true,
    limb: rotateDistalLandmarks(limb, bone, hinge, rotationDeg),
    cut: { procedure, hinge, cutEnd, rotationDeg, correctionDeg, wedgeMm, cutLength, cortex },
  };
}

/** Returns `cut` as it lies after `proximalCut` has rotated the segment that contains it. */
export function moveCut<DistalCut extends Cut>(cut: DistalCut, proximalCut: SolvedCut): DistalCut {
  const { hinge, rotationDeg } = proximalCut;
  return {
    ...cut,
    hinge: rotatePoint(cut.hinge, hinge, rotationDeg),
    cutEnd: rotatePoint(cut.cutEnd, hinge, rotationDeg),
  };
}

/** Rotates the landmarks distal to each cut until the limb reaches the target, and measures the result. */
export function planOsteotomy(input: PlanInput): PlanResult {
  const { femoralLevel = null, pxPerMm, age = null } = input;
  const before = createMeasuredLimb(input.points, pxPerMm);
  if (before === null) return { ok: false, reason: "invalidLimb", bone: getBone(input.procedure) };

  // hka = mpta − ldfa − jlca, and a DFO changes neither mpta nor jlca.
  const femoralHkaChange = femoralLevel ? before.alignment.ldfa - femoralLevel.targetLdfa : 0;
  const firstLevel =
    femoralLevel &&
    correctLevel(before.limb, femoralLevel, { mode: "hka", value: femoralHkaChange }, pxPerMm);
  if (firstLevel?.ok === false) return firstLevel;

  const { targetMode: mode, targetValue } = input;
  const target = {
    mode,
    value: mode === "hka" ? targetValue - before.alignment.hka - femoralHkaChange : targetValue,
  };
  const lastLevel = firstLevel
    ? correctLevel(firstLevel.limb, moveCut(input, firstLevel.cut), target, pxPerMm)
    : correctLevel(before.limb, input, target, pxPerMm);
  if (!lastLevel.ok) return lastLevel;

  const alignment = measureLimb(lastLevel.limb, pxPerMm);
  if (alignment === null) return { ok: false, reason: "targetUnreachable", bone: getBone(input.procedure) };

  const lastCut = { ...lastLevel.cut, hinge: input.hinge, cutEnd: input.cutEnd };
  const cuts = firstLevel ? [firstLevel.cut, lastCut] : [lastCut];
  const plateauWidthMm = pxPerMm === null ? null : computePlateauWidth(before.limb) / pxPerMm;
  return {
    ok: true,
    values: {
      correctionDeg: lastCut.correctionDeg,
      wedgeMm: lastCut.wedgeMm,
      postHKA: alignment.hka,
      postMPTA: alignment.mpta,
      postLDFA: alignment.ldfa,
      postWeightBearingLine: alignment.weightBearingLine,
    },
    warnings: listPlanWarnings({
      cuts,
      before: before.alignment,
      after: alignment,
      plateauWidthMm,
      age,
    }),
    cuts,
    before,
    after: { limb: lastLevel.limb, alignment },
    plateauWidthMm,
  };
}
