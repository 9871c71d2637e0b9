import { computeSignedAngle } from "../../../core/geometry/angle";
import {
  computeLineLength,
  computeSignedDistance,
  createLine,
  createLineFromDirection,
  getLineVector,
  getPointOnLine,
  getSpanningSegment,
  intersectLines,
  projectOntoLine,
  type Line,
} from "../../../core/geometry/line";
import {
  computeDistance,
  computeDotProduct,
  getMidpoint,
  getPerpendicular,
  getVector,
  normalizeVector,
  scaleVector,
  type Point,
} from "../../../core/geometry/point";
import { overlayColors } from "../../../theme/tokens";
import type { Shape } from "../../canvas/domain/shape";
import { getRightwardSign } from "./orientation";
import type { Construction } from "./tool-definition";

export const PROXIMAL_COLOR = overlayColors.femur;
export const DISTAL_COLOR = overlayColors.tibia;

/** Arc radii in points. A narrow angle needs a large radius for its arc to be visible. */
const ARC_RADIUS = 30;
const NARROW_ARC_RADIUS = 44;
const NARROW_ANGLE_DEG = 45;
/** The length of an angle's arms, as a fraction of its shorter line. */
const ARM_FRACTION = 0.5;
/** The farthest that lines are extended to their intersection, as a multiple of the longer one. */
const MAX_EXTENSION_RATIO = 1.5;

/** The angle between two directed lines. */
interface AngleInput {
  from: Line;
  to: Line;
  /** 1 when a clockwise rotation is positive, −1 when it is negative. The angle is unsigned without it. */
  clockwiseSign?: number;
  /** Where the arc is drawn. A line that does not pass through it gets a dashed parallel that does. */
  vertex?: Point;
  /** In image pixels. */
  armLength?: number;
}

export function buildReferenceLine({ start, end }: Line): Shape {
  return { kind: "line", start, end, color: overlayColors.reference, width: 1.5, isDashed: true };
}

export function buildSolidLine({ start, end }: Line, color: string): Shape {
  return { kind: "line", start, end, color };
}

export function addShapes(construction: Construction, ...shapes: Shape[]): Construction {
  return { ...construction, shapes: [...construction.shapes, ...shapes] };
}

/** Returns the intersection, or the start of `to` where nearly parallel lines would meet off the image. */
function findVertex(from: Line, to: Line): Point {
  const intersection = intersectLines(from, to);
  if (intersection === null) return to.start;
  const extension = Math.min(computeDistance(intersection, to.start), computeDistance(intersection, to.end));
  const longerLength = Math.max(computeLineLength(from), computeLineLength(to));
  return extension <= MAX_EXTENSION_RATIO * longerLength ? intersection : to.start;
}

function buildArm(line: Line, vertex: Point, armLength: number): Shape {
  const arm = createLineFromDirection(vertex, scaleVector(normalizeVector(getLineVector(line)), armLength));
  const isOnLine = Math.abs(computeSignedDistance(vertex, line)) < 1;
  return buildReferenceLine(isOnLine ? getSpanningSegment(arm, [arm.start, arm.end, line.start]) : arm);
}

export function constructAngle({
  from,
  to,
  clockwiseSign,
  vertex = findVertex(from, to),
  armLength = ARM_FRACTION * Math.min(computeLineLength(from), computeLineLength(to)),
}: AngleInput): Construction {
  // A derived line, such as one to a midpoint, can have no length although its landmarks are apart.
  if (computeLineLength(from) === 0 || computeLineLength(to) === 0) return { value: NaN, shapes: [] };
  const startDirection = getLineVector(from);
  const sweepDeg = computeSignedAngle(startDirection, getLineVector(to));
  const screenRadius = Math.abs(sweepDeg) < NARROW_ANGLE_DEG ? NARROW_ARC_RADIUS : ARC_RADIUS;
  return {
    value: clockwiseSign === undefined ? Math.abs(sweepDeg) : clockwiseSign * sweepDeg,
    labelAnchor: vertex,
    shapes: [
      buildArm(from, vertex, armLength),
      buildArm(to, vertex, armLength),
      { kind: "arc", vertex, startDirection, sweepDeg, screenRadius, color: overlayColors.reference },
    ],
  };
}

/** The unsigned angle at `vertex`, 0 to 180. */
export function constructVertexAngle(start: Point, vertex: Point, end: Point): Construction {
  return constructAngle({ from: createLine(vertex, start), to: createLine(vertex, end), vertex });
}

/** The angle between `line` and the perpendicular of `axis`, positive when `line` advances along `axis`. */
export function constructTilt(line: Line, axis: Point): Construction {
  const clockwiseSign = getRightwardSign(getLineVector(line), axis);
  const from = createLineFromDirection(line.start, scaleVector(getPerpendicular(axis), -clockwiseSign));
  return constructAngle({
    from,
    to: line,
    clockwiseSign,
    vertex: line.start,
    armLength: 1.25 * computeLineLength(line),
  });
}

/** The signed distance from `origin` to `target` along `direction`. */
export function constructOffset(origin: Point, target: Point, direction: Point): Construction {
  const projection = projectOntoLine(target, createLineFromDirection(origin, direction));
  return {
    value: computeDotProduct(getVector(origin, target), normalizeVector(direction)),
    labelAnchor: getMidpoint(origin, projection),
    shapes: [
      buildReferenceLine(createLine(target, projection)),
      buildSolidLine(createLine(origin, projection), DISTAL_COLOR),
    ],
  };
}

export function constructLengthRatio(numerator: Line, denominator: Line): Construction {
  return {
    value: computeLineLength(numerator) / computeLineLength(denominator),
    labelAnchor: getPointOnLine(numerator, 0.5),
    shapes: [],
  };
}
