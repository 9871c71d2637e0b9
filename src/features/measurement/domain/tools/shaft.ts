import {
  createLine,
  createLineFromDirection,
  getLineVector,
  getPointOnLine,
  getSpanningSegment,
  type Line,
} from "../../../../core/geometry/line";
import { computeDistance, getPerpendicular, type Point } from "../../../../core/geometry/point";
import type { Shape } from "../../../canvas/domain/shape";
import {
  addShapes,
  buildReferenceLine,
  constructOffset,
  constructTilt,
  PROXIMAL_COLOR,
} from "../constructions";
import type { Construction, Landmarks, SegmentDefinition } from "../tool-definition";

export const SHAFT_SEGMENT: SegmentDefinition = {
  ends: ["shaftProximal", "shaftDistal"],
  color: PROXIMAL_COLOR,
};

/** Returns the axis through two shaft points, directed toward `joint` whatever their tap order. */
export function getAxisTowardJoint(first: Point, second: Point, joint: Point): Line {
  const isSecondNearer = computeDistance(second, joint) <= computeDistance(first, joint);
  return isSecondNearer ? createLine(first, second) : createLine(second, first);
}

/** Returns the shaft axis, directed toward the middle of `jointLine`. */
export function getShaftAxis(
  { shaftProximal, shaftDistal }: Landmarks<"shaftProximal" | "shaftDistal">,
  jointLine: Line,
): Line {
  return getAxisTowardJoint(shaftProximal, shaftDistal, getPointOnLine(jointLine, 0.5));
}

/** Continues `shaftAxis` as far as the joint. */
function buildShaftExtension(shaftAxis: Line, jointLine: Line): Shape {
  return buildReferenceLine(getSpanningSegment(shaftAxis, [shaftAxis.end, jointLine.start, jointLine.end]));
}

/** The tilt of `jointLine` to the shaft's perpendicular, positive when its end is farther along the bone. */
export function constructJointTilt(
  landmarks: Landmarks<"shaftProximal" | "shaftDistal">,
  jointLine: Line,
): Construction {
  const shaftAxis = getShaftAxis(landmarks, jointLine);
  return addShapes(
    constructTilt(jointLine, getLineVector(shaftAxis)),
    buildShaftExtension(shaftAxis, jointLine),
  );
}

/** The distance along the shaft from the start of `jointLine` to its end, positive away from the shaft. */
export function constructJointOffset(
  landmarks: Landmarks<"shaftProximal" | "shaftDistal">,
  jointLine: Line,
): Construction {
  const shaftAxis = getShaftAxis(landmarks, jointLine);
  const axisVector = getLineVector(shaftAxis);
  const startLevel = createLineFromDirection(jointLine.start, getPerpendicular(axisVector));
  return addShapes(
    constructOffset(jointLine.start, jointLine.end, axisVector),
    buildReferenceLine(getSpanningSegment(startLevel, [jointLine.start, jointLine.end, shaftAxis.end])),
    buildShaftExtension(shaftAxis, jointLine),
  );
}
