import { rotateVector } from "../../../core/geometry/angle";
import { computeCrossProduct, computeDotProduct, type Point } from "../../../core/geometry/point";
import {
  SUPERIOR_DIRECTIONS,
  type AnteriorDirection,
  type MeasurementOptions,
  type Side,
} from "./measurement";

export type Sign = 1 | -1;

/** How the patient lies in the image. Left and right refer to the image turned upright. */
export interface Orientation {
  /** Unit vectors in image coordinates. */
  down: Point;
  right: Point;
  /** 1 when medial is to the right. */
  medialSign: Sign;
  /** 1 when anterior is to the right. */
  anteriorSign: Sign;
  /** Whether an endplate is tilted past vertical, which its two points cannot show. */
  usesSupplement: boolean;
}

export interface OrientationInput {
  side?: Side | null;
  anteriorDirection?: AnteriorDirection | null;
  options?: MeasurementOptions;
  /** The rotation from image up to true up, positive clockwise on screen. */
  verticalOffsetDeg?: number;
}

/** Unlike `Math.sign`, never returns 0, which would erase the value that it multiplies. */
export function getSign(value: number): Sign {
  return value < 0 ? -1 : 1;
}

/** Returns 1 when `vector` points right once the image is turned so that `down` points down. */
export function getRightwardSign(vector: Point, down: Point): Sign {
  return getSign(computeCrossProduct(vector, down));
}

export function getNearestAxis(vector: Point, { down, right }: Orientation): "vertical" | "horizontal" {
  const isHorizontal = Math.abs(computeDotProduct(vector, right)) > Math.abs(computeDotProduct(vector, down));
  return isHorizontal ? "horizontal" : "vertical";
}

export function resolveOrientation({
  side,
  anteriorDirection,
  options = {},
  verticalOffsetDeg = 0,
}: OrientationInput): Orientation {
  const { superiorDirection = "top", isMirrored = false, usesSupplement = false } = options;
  const rotationDeg = 90 * SUPERIOR_DIRECTIONS.indexOf(superiorDirection) + verticalOffsetDeg;
  const sideWithMedialRight = isMirrored ? "L" : "R";
  return {
    down: rotateVector({ x: 0, y: 1 }, rotationDeg),
    right: rotateVector({ x: 1, y: 0 }, rotationDeg),
    medialSign: side === sideWithMedialRight ? 1 : -1,
    anteriorSign: anteriorDirection === "right" ? 1 : -1,
    usesSupplement,
  };
}
