import { computeSignedAngle, rotateVector } from "../../../core/geometry/angle";
import {
  addVectors,
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  getVector,
  interpolatePoints,
  normalizeVector,
  scaleVector,
  type Point,
} from "../../../core/geometry/point";
import { getValgusSign, type Limb } from "./limb";
import type { Bone } from "./procedure";

/*
 * Both solvers work in the reference frame of the knee. In that frame an HTO rotates the ankle about the hinge,
 * and a DFO rotates the hip about it in the opposite direction. Each target puts that joint on a ray.
 * They return the rotation of the distal segment in degrees, positive clockwise, or null when none exists.
 */

interface Ray {
  origin: Point;
  direction: Point;
}

function getRotatingJoint(limb: Limb, bone: Bone): Point {
  return bone === "tibia" ? limb.ankleCenter : limb.hipCenter;
}

/** Converts between a rotation of the distal segment and the same rotation in the knee's frame. */
function getFrameSign(bone: Bone): number {
  return bone === "tibia" ? 1 : -1;
}

function solveRotationOntoRay(limb: Limb, bone: Bone, hinge: Point, ray: Ray): number | null {
  const joint = getRotatingJoint(limb, bone);
  const direction = normalizeVector(ray.direction);
  const hingeOffset = getVector(ray.origin, hinge);
  const squaredHalfChord =
    computeDistance(hinge, joint) ** 2 - computeCrossProduct(direction, hingeOffset) ** 2;
  if (squaredHalfChord < 0) return null;

  const [smallestRotationDeg] = [1, -1]
    .map((sign) => computeDotProduct(direction, hingeOffset) + sign * Math.sqrt(squaredHalfChord))
    .filter((distance) => distance > 0)
    .map((distance) => addVectors(ray.origin, scaleVector(direction, distance)))
    .map((intersection) => computeSignedAngle(getVector(hinge, joint), getVector(hinge, intersection)))
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  return smallestRotationDeg === undefined ? null : getFrameSign(bone) * smallestRotationDeg;
}

/** Returns the point on the plateau line at `percent` of its width from medial. */
export function getTargetPoint(limb: Limb, percent: number): Point {
  return interpolatePoints(limb.plateauMedial, limb.plateauLateral, percent / 100);
}

/** Solves for the hip–ankle line to cross the plateau at `percent`. */
export function solveWeightBearingLine(limb: Limb, bone: Bone, hinge: Point, percent: number): number | null {
  const origin = getTargetPoint(limb, percent);
  const fixedJoint = bone === "tibia" ? limb.hipCenter : limb.ankleCenter;
  return solveRotationOntoRay(limb, bone, hinge, { origin, direction: getVector(fixedJoint, origin) });
}

/** Solves for HKA to change by `hkaChangeDeg`, positive toward valgus. */
export function solveHkaChange(limb: Limb, bone: Bone, hinge: Point, hkaChangeDeg: number): number | null {
  const origin = limb.kneeCenter;
  const axisRotationDeg = getFrameSign(bone) * getValgusSign(limb) * hkaChangeDeg;
  const direction = rotateVector(getVector(origin, getRotatingJoint(limb, bone)), axisRotationDeg);
  return solveRotationOntoRay(limb, bone, hinge, { origin, direction });
}
