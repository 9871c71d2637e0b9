import { rotateVector } from "../../../core/geometry/angle";
import { clipPolygon, type HalfPlane } from "../../../core/geometry/half-plane";
import {
  addVectors,
  computeDotProduct,
  getPerpendicular,
  getVector,
  interpolatePoints,
  normalizeVector,
  scaleVector,
  type Point,
} from "../../../core/geometry/point";
import { overlayColors } from "../../../theme/tokens";
import type { ImageLayer } from "../../canvas/domain/scene";
import { computePlateauWidth, getBoneAxis, type Limb } from "./limb";
import type { PlanSolution, SolvedCut } from "./plan-osteotomy";
import { getBone, getWedgeType } from "./procedure";

/** In plateau widths. The default holds a calf and leaves out the other leg of a standing film. */
export const SEGMENT_WIDTH_RATIO = { min: 1.2, max: 4, initial: 2 };

/** In tibia lengths from the knee center: from above any femoral cut to below the foot. */
const BAND_EXTENT = { start: -1.5, end: 1.35 };

/** Returns the rectangle along the tibial axis that bounds everything that moves. */
function buildLimbBand(limb: Limb, widthRatio: number): Point[] {
  const normal = getPerpendicular(normalizeVector(getBoneAxis(limb, "tibia")));
  const halfWidth = (widthRatio * computePlateauWidth(limb)) / 2;
  const getCorner = (fraction: number, offset: number): Point =>
    addVectors(interpolatePoints(limb.kneeCenter, limb.ankleCenter, fraction), scaleVector(normal, offset));
  const { start, end } = BAND_EXTENT;
  return [
    getCorner(start, -halfWidth),
    getCorner(start, halfWidth),
    getCorner(end, halfWidth),
    getCorner(end, -halfWidth),
  ];
}

/** Returns the half-plane distal to the line of `cut`, rotated by `angleDeg` about the hinge. */
function getDistalHalfPlane(limb: Limb, cut: SolvedCut, angleDeg: number): HalfPlane {
  const normal = getPerpendicular(getVector(cut.hinge, cut.cutEnd));
  const distalSign = computeDotProduct(normal, getBoneAxis(limb, getBone(cut.procedure))) >= 0 ? 1 : -1;
  return { origin: cut.hinge, normal: rotateVector(scaleVector(normal, distalSign), angleDeg) };
}

/** Returns the polygon that rotates. It excludes the wedge that a closing procedure removes. */
function buildSegment(limb: Limb, cut: SolvedCut, distalRegion: Point[], band: Point[]): Point[] {
  // The rotation maps this half-plane onto the distal side of the cut, so no proximal bone is covered.
  const retainedSide = getDistalHalfPlane(limb, cut, -cut.rotationDeg);
  return clipPolygon(getWedgeType(cut.procedure) === "opening" ? distalRegion : band, retainedSide);
}

/** Returns the layers that erase the limb distal to the first cut, and draw each of its segments rotated. */
export function buildSegmentLayers({ before, cuts }: PlanSolution, widthRatio: number): ImageLayer[] {
  const { limb } = before;
  const band = buildLimbBand(limb, widthRatio);
  return cuts.flatMap((cut, index): ImageLayer[] => {
    const rotations = cuts
      .slice(0, index + 1)
      .map(({ hinge, rotationDeg }) => ({ center: hinge, angleDeg: rotationDeg }))
      .reverse();
    const distalRegion = clipPolygon(band, getDistalHalfPlane(limb, cut, 0));
    const segment = buildSegment(limb, cut, distalRegion, band);
    const nextCut = cuts[index + 1];
    const polygon = nextCut ? clipPolygon(segment, getDistalHalfPlane(limb, nextCut, 180)) : segment;
    const segmentLayer: ImageLayer = { kind: "segment", polygon, rotations };
    return index === 0
      ? [{ kind: "fill", polygon: distalRegion, color: overlayColors.canvas }, segmentLayer]
      : [segmentLayer];
  });
}
