import {
  computeLineLength,
  computeSignedDistance,
  createLineFromDirection,
  getLineVector,
  getPointOnLine,
  getSpanningSegment,
  intersectLines,
  projectOntoLine,
  type Line,
} from "../../../../../core/geometry/line";
import {
  addVectors,
  computeDistance,
  getMidpoint,
  getPerpendicular,
  interpolatePoints,
  normalizeVector,
  scaleVector,
  type Point,
} from "../../../../../core/geometry/point";
import type { Shape } from "../../../../canvas/domain/shape";
import {
  addShapes,
  buildReferenceLine,
  constructAngle,
  DISTAL_COLOR,
  PROXIMAL_COLOR,
} from "../../constructions";
import { getRightwardSign, getSign, type Orientation } from "../../orientation";
import type { Construction, LandmarkPair, SegmentDefinition } from "../../tool-definition";

export const SACRAL_PAIR: LandmarkPair = ["s1Posterior", "s1Anterior"];

const ENDPLATE_OVERHANG = 0.3;

export const SACRAL_ENDPLATE: SegmentDefinition = {
  ends: SACRAL_PAIR,
  color: DISTAL_COLOR,
  overhang: ENDPLATE_OVERHANG,
};

export function defineEndplateSegments({
  upper,
  lower,
}: {
  upper: LandmarkPair;
  lower: LandmarkPair;
}): SegmentDefinition[] {
  return [
    { ends: upper, color: PROXIMAL_COLOR, overhang: ENDPLATE_OVERHANG },
    { ends: lower, color: DISTAL_COLOR, overhang: ENDPLATE_OVERHANG },
  ];
}

/** Returns a point between the endplates, displaced toward the side on which they converge. */
function findCobbVertex(upper: Line, lower: Line): Point {
  const center = getMidpoint(getPointOnLine(upper, 0.5), getPointOnLine(lower, 0.5));
  const intersection = intersectLines(upper, lower);
  if (intersection === null) return center;
  const fraction = computeLineLength(lower) / computeDistance(center, intersection);
  return interpolatePoints(center, intersection, Math.min(fraction, 0.3));
}

/**
 * Cobb's construction: the angle between two directed endplates, drawn between their perpendiculars
 * because the endplates themselves usually meet outside the image.
 */
export function constructCobbAngle(upper: Line, lower: Line, clockwiseSign?: number): Construction {
  const vertex = findCobbVertex(upper, lower);
  const caudalSign = getSign(computeSignedDistance(vertex, upper));
  const getNormal = (endplate: Line): Line =>
    createLineFromDirection(
      projectOntoLine(vertex, endplate),
      scaleVector(getPerpendicular(getLineVector(endplate)), caudalSign),
    );
  const buildExtension = (endplate: Line): Shape =>
    buildReferenceLine(getSpanningSegment(endplate, [endplate.start, vertex]));
  return addShapes(
    constructAngle({
      from: getNormal(upper),
      to: getNormal(lower),
      clockwiseSign,
      vertex,
      armLength: Math.abs(computeSignedDistance(vertex, lower)) || computeLineLength(lower),
    }),
    buildExtension(upper),
    buildExtension(lower),
  );
}

/** `upper` and `lower` run from posterior to anterior. The value is positive when they converge anteriorly. */
export function constructKyphosis(upper: Line, lower: Line, { down }: Orientation): Construction {
  const anterior = addVectors(normalizeVector(getLineVector(upper)), normalizeVector(getLineVector(lower)));
  return constructCobbAngle(upper, lower, -getRightwardSign(anterior, down));
}
