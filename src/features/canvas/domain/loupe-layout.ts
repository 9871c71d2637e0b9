import type { Point } from "../../../core/geometry/point";
import { expandRect, type Rect, type Size } from "../../../core/geometry/rect";
import { containsPoint } from "./rect-queries";
import { clampNumber } from "./view-transform";

const MIN_DIAMETER = 104;
const MAX_DIAMETER = 190;
const DIAMETER_RATIO = 0.35;
const MARGIN = 10;
const FINGER_CLEARANCE = 40;
const MIN_MAGNIFICATION = 2.5;
const MAX_MAGNIFICATION = 5;
/** In points per image pixel. */
const PREFERRED_SCALE = 1.5;

/**
 * Returns the loupe's rectangle in a top corner of `viewport`. The hand extends downward from the
 * pointer, so the left corner is used unless `screenPosition` is in or beside it.
 */
export function getLoupeRect(screenPosition: Point, viewport: Size): Rect {
  const shortEdge = Math.min(viewport.width, viewport.height);
  const diameter = 2 * Math.round(clampNumber(shortEdge * DIAMETER_RATIO, MIN_DIAMETER, MAX_DIAMETER) / 2);
  const leftRect = { x: MARGIN, y: MARGIN, width: diameter, height: diameter };
  const isCovered = containsPoint(expandRect(leftRect, FINGER_CLEARANCE), screenPosition);
  return isCovered ? { ...leftRect, x: viewport.width - MARGIN - diameter } : leftRect;
}

export function getLoupeScale(viewScale: number): number {
  return clampNumber(PREFERRED_SCALE, viewScale * MIN_MAGNIFICATION, viewScale * MAX_MAGNIFICATION);
}
