import { rotatePoint } from "../../../core/geometry/angle";
import { getMidpoint, getVector, type Point } from "../../../core/geometry/point";
import { expandRect, getBoundingRect, type Rect } from "../../../core/geometry/rect";
import { overlayColors } from "../../../theme/tokens";
import type { Shape } from "../../canvas/domain/shape";
import { computePlateauWidth, type Limb } from "./limb";
import { moveCut, type PlanSolution, type SolvedCut } from "./plan-osteotomy";
import { getWedgeType } from "./procedure";

export const PLAN_VIEWS = ["before", "after"] as const;

export type PlanView = (typeof PLAN_VIEWS)[number];

const WEDGE_FILL_OPACITY = 0.35;
/** In plateau widths. */
const REGION_MARGINS = { limb: 0.6, knee: 0.4 };

function buildLine(start: Point, end: Point, color: string, isDashed = false): Shape {
  return { kind: "line", start, end, color, isDashed };
}

function buildWeightBearingLine(limb: Limb): Shape {
  return buildLine(limb.hipCenter, limb.ankleCenter, overlayColors.reference, true);
}

function buildJointShapes(limb: Limb): Shape[] {
  return [
    buildLine(limb.plateauMedial, limb.plateauLateral, overlayColors.tibia),
    { kind: "marker", position: limb.hipCenter, color: overlayColors.femur },
    { kind: "marker", position: limb.ankleCenter, color: overlayColors.tibia },
  ];
}

/** The mechanical axes, the joint lines and the weight-bearing line of the uncorrected limb. */
export function buildLimbShapes(limb: Limb): Shape[] {
  return [
    buildWeightBearingLine(limb),
    buildLine(limb.hipCenter, limb.kneeCenter, overlayColors.femur),
    buildLine(limb.condyleMedial, limb.condyleLateral, overlayColors.femur),
    buildLine(limb.kneeCenter, limb.ankleCenter, overlayColors.tibia),
    ...buildJointShapes(limb),
  ];
}

/** Returns the cuts where `view` shows them: after a DFO, the tibial cut has moved with its segment. */
export function listVisibleCuts({ cuts }: PlanSolution, view: PlanView): SolvedCut[] {
  return cuts.map((cut, index) => {
    const proximalCut = cuts[index - 1];
    return view === "after" && proximalCut ? moveCut(cut, proximalCut) : cut;
  });
}

/** The sweep from the cut to the wedge's distal face: the gap that opens, or the bone that is removed. */
function getWedgeSweep({ procedure, rotationDeg }: SolvedCut): number {
  return getWedgeType(procedure) === "opening" ? rotationDeg : -rotationDeg;
}

function getDistalCorner(cut: SolvedCut): Point {
  return rotatePoint(cut.cutEnd, cut.hinge, getWedgeSweep(cut));
}

/** A gap exists only after the correction, and the bone to remove only before it. */
function isWedgeVisible(cut: SolvedCut, view: PlanView): boolean {
  return (getWedgeType(cut.procedure) === "opening") === (view === "after");
}

function buildCutShapes(cut: SolvedCut, view: PlanView): Shape[] {
  const { hinge, cutEnd } = cut;
  const color = overlayColors.cut;
  if (!isWedgeVisible(cut, view)) return [buildLine(hinge, cutEnd, color)];
  return [
    {
      kind: "polygon",
      points: [hinge, cutEnd, getDistalCorner(cut)],
      color,
      fillOpacity: WEDGE_FILL_OPACITY,
    },
  ];
}

/** The arc of the correction angle, and `text` at the base of the wedge. */
export function buildWedgeAnnotation(cut: SolvedCut, view: PlanView, text: string): Shape[] {
  const { hinge, cutEnd } = cut;
  const color = overlayColors.cut;
  if (!isWedgeVisible(cut, view)) return [{ kind: "label", anchor: cutEnd, text, color }];
  return [
    {
      kind: "arc",
      vertex: hinge,
      startDirection: getVector(hinge, cutEnd),
      sweepDeg: getWedgeSweep(cut),
      screenRadius: 56,
      color,
    },
    { kind: "label", anchor: getMidpoint(cutEnd, getDistalCorner(cut)), text, color },
  ];
}

/** The axes, cuts and wedges of one view, without labels. */
export function buildPlanShapes(solution: PlanSolution, view: PlanView): Shape[] {
  const { before, after } = solution;
  const axisShapes =
    view === "before"
      ? buildLimbShapes(before.limb)
      : [
          buildWeightBearingLine(before.limb),
          buildLine(after.limb.hipCenter, after.limb.ankleCenter, overlayColors.femur),
          ...buildJointShapes(after.limb),
        ];
  return [...listVisibleCuts(solution, view).flatMap((cut) => buildCutShapes(cut, view)), ...axisShapes];
}

/** Returns the region from hip to ankle that holds both limbs. */
export function getLimbRegion(limb: Limb, correctedLimb: Limb = limb): Rect {
  const bounds = getBoundingRect([...Object.values(limb), ...Object.values(correctedLimb)]);
  return expandRect(bounds, REGION_MARGINS.limb * computePlateauWidth(limb));
}

/** Returns the region that holds the joint line and `cutPoints`. */
export function getKneeRegion(limb: Limb, cutPoints: readonly Point[]): Rect {
  const bounds = getBoundingRect([limb.plateauMedial, limb.plateauLateral, ...cutPoints]);
  return expandRect(bounds, REGION_MARGINS.knee * computePlateauWidth(limb));
}
