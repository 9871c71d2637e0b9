import { computeSignedAngle, rotateVector } from "../../../core/geometry/angle";
import {
  computeLineLength,
  createLineFromDirection,
  getLineVector,
  type Line,
} from "../../../core/geometry/line";
import type { Shape } from "../../canvas/domain/shape";
import { buildSolidLine, constructAngle } from "../../measurement/domain/constructions";
import { MARK_COLOR } from "./marked-line";

const IMAGE_UP = { x: 0, y: -1 };

/** A larger tilt more probably means a line along the wrong structure. */
export const MAX_USUAL_TILT_DEG = 15;

/** Returns the tilt of a film edge, −45 to 45, positive clockwise. Any of the four edges gives the same tilt. */
export function computeVerticalOffset(edge: Line): number {
  const angleDeg = computeSignedAngle(IMAGE_UP, getLineVector(edge));
  return angleDeg - 90 * Math.round(angleDeg / 90);
}

/** Returns `edge`, the nearest image axis, and the arc between them. */
export function buildVerticalShapes(edge: Line): Shape[] {
  const imageAxis = rotateVector(getLineVector(edge), -computeVerticalOffset(edge));
  const { shapes } = constructAngle({
    from: createLineFromDirection(edge.start, imageAxis),
    to: edge,
    armLength: computeLineLength(edge),
  });
  return [...shapes, buildSolidLine(edge, MARK_COLOR)];
}
