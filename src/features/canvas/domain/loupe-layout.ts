import type { Point } from "../../../core/geometry/point";
import { expandRect, type Rect, type Size } from "../../../core/geometry/rect";
import { containsPoint, moveRectInside } from "./rect-queries";
import { clampNumber } from "./view-transform";

const MIN_DIAMETER = 104;
const MAX_DIAMETER = 190;
const DIAMETER_RATIO = 0.35;
const MIN_FOLLOWING_EDGE = 760;
const MARGIN = 10;
const FINGER_CLEARANCE = 40;
const MIN_MAGNIFICATION = 2.5;
const MAX_MAGNIFICATION = 5;
/** In points per image pixel. */
const PREFERRED_SCALE = 1.5;

/**
 * Returns the loupe's rectangle. The hand extends downward from the pointer, so the loupe is above it:
 * in the top-left corner of a small viewport, and next to `screenPosition` in a large one. Where there is
 * no room above, it is on the far side of the pointer.
 */
export function getLoupeRect(screenPosition: Point, viewport: Size): Rect {
  const shortEdge = Math.min(viewport.width, viewport.height);
  const radius = Math.round(clampNumber(shortEdge * DIAMETER_RATIO, MIN_DIAMETER, MAX_DIAMETER) / 2);
  const bounds = expandRect({ x: 0, y: 0, width: viewport.width, height: viewport.height }, -MARGIN);
  const getRectAt = (x: number, y: number): Rect =>
    moveRectInside(expandRect({ x, y, width: 0, height: 0 }, radius), bounds);

  const { x, y } = screenPosition;
  const offset = radius + 2 * FINGER_CLEARANCE;
  const candidates =
    Math.max(viewport.width, viewport.height) >= MIN_FOLLOWING_EDGE
      ? [getRectAt(x, y - offset), getRectAt(x - offset, 0), getRectAt(x + offset, 0)]
      : [getRectAt(0, 0)];
  const isClear = (rect: Rect): boolean => !containsPoint(expandRect(rect, FINGER_CLEARANCE), screenPosition);
  return candidates.find(isClear) ?? getRectAt(viewport.width, 0);
}

export function getLoupeScale(viewScale: number): number {
  return clampNumber(PREFERRED_SCALE, viewScale * MIN_MAGNIFICATION, viewScale * MAX_MAGNIFICATION);
}
