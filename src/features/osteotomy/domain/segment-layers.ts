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

/**
 * One side of the outline. `position` is in tibia lengths from the knee center: above any femoral cut, the calf,
 * and below the foot. It tapers because the ankles of a standing patient are close together.
 */
const BAND_PROFILE = [
  { position: -1.5, widthFraction: 1 },
  { position: 0.45, widthFraction: 1 },
  { position: 1.3, widthFraction: 0.45 },
];

/** Adjacent antialiased edges leave a dark line, which would look like a broken hinge. */
const SEAM_OVERLAP_PX = 0.5;

/** Returns the convex outline along the tibial axis that bounds everything that moves. */
function buildLimbBand(limb: Limb, widthRatio: number): Point[] {
  const normal = getPerpendicular(normalizeVector(getBoneAxis(limb, "tibia")));
  const halfWidth = (widthRatio * computePlateauWidth(limb)) / 2;
  const buildSide = (offset: number): Point[] =>
    BAND_PROFILE.map(({ position, widthFraction }) =>
      addVectors(
        interpolatePoints(limb.kneeCenter, limb.ankleCenter, position),
        scaleVector(normal, offset * widthFraction),
      ),
    );
  return [...buildSide(halfWidth), ...buildSide(-halfWidth).reverse()];
}

/** Returns the half-plane distal to the line of `cut`, rotated by `angleDeg` about the hinge. */
function getDistalHalfPlane(limb: Limb, cut: SolvedCut, angleDeg: number): HalfPlane {
  const normal = getPerpendicular(getVector(cut.hinge, cut.cutEnd));
  const distalSign = computeDotProduct(normal, getBoneAxis(limb, getBone(cut.procedure))) >= 0 ? 1 : -1;
  return { origin: cut.hinge, normal: rotateVector(scaleVector(normal, distalSign), angleDeg) };
}

/** Returns the half-plane on one side of `cut`. The proximal side extends slightly across the cut. */
function getSeamHalfPlane(limb: Limb, cut: SolvedCut, side: "proximal" | "distal"): HalfPlane {
  const { origin, normal } = getDistalHalfPlane(limb, cut, 0);
  return {
    origin: addVectors(origin, scaleVector(normalizeVector(normal), SEAM_OVERLAP_PX)),
    normal: scaleVector(normal, side === "distal" ? 1 : -1),
  };
}

/** Returns the polygon that rotates. It excludes the wedge that a closing procedure removes. */
function buildSegment(limb: Limb, cut: SolvedCut, band: Point[]): Point[] {
  // The rotation maps this polygon onto the distal side of the cut, so it covers no proximal bone.
  const polygon = clipPolygon(band, getDistalHalfPlane(limb, cut, -cut.rotationDeg));
  return getWedgeType(cut.procedure) === "opening"
    ? clipPolygon(polygon, getDistalHalfPlane(limb, cut, 0))
    : polygon;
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
    const segment = buildSegment(limb, cut, band);
    const nextCut = cuts[index + 1];
    const polygon = nextCut ? clipPolygon(segment, getSeamHalfPlane(limb, nextCut, "proximal")) : segment;
    const segmentLayer: ImageLayer = { kind: "segment", polygon, rotations };
    if (index > 0) return [segmentLayer];
    const vacatedRegion = clipPolygon(band, getSeamHalfPlane(limb, cut, "distal"));
    return [{ kind: "fill", polygon: vacatedRegion, color: overlayColors.canvas }, segmentLayer];
  });
}
