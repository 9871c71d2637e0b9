import type { Line } from "../../../core/geometry/line";
import { computeDistance, type Point } from "../../../core/geometry/point";
import { overlayColors } from "../../../theme/tokens";
import { createPlacement, findPoint, type Placement } from "../../canvas/domain/placement";

export const LINE_KEYS = ["start", "end"] as const;
export const MARK_COLOR = overlayColors.femur;
/** Below this, points define no length or direction. */
export const MIN_SPAN_PX = 2;

/** Returns the positions of those of `keys` that are placed, in the order of `keys`. */
export function listPositions(placement: Placement, keys: readonly string[]): Point[] {
  return keys.flatMap((key) => {
    const point = findPoint(placement, key);
    return point ? [{ x: point.x, y: point.y }] : [];
  });
}

export function createLinePlacement(line: Line | null): Placement {
  return createPlacement(line ? LINE_KEYS.map((key) => ({ key, ...line[key] })) : []);
}

/** Returns null until both ends are placed apart. */
export function findMarkedLine(placement: Placement): Line | null {
  const [start, end] = listPositions(placement, LINE_KEYS);
  return start && end && computeDistance(start, end) >= MIN_SPAN_PX ? { start, end } : null;
}
