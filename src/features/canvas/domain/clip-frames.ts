import { computeSignedAngle, rotateVector } from "../../../core/geometry/angle";
import { getVector, type Point } from "../../../core/geometry/point";
import { getBoundingRect, type Rect } from "../../../core/geometry/rect";
import { listPolygonEdges } from "./rect-queries";

/** `rect` is in a coordinate system that is rotated by `angleDeg` about the image's origin. */
export interface ClipFrame {
  angleDeg: number;
  rect: Rect;
}

const ANGLE_DECIMALS = 4;

/**
 * Returns rotated rectangles whose intersection is the convex `polygon`: its bounding rectangle in the
 * direction of each edge. A view can only clip to a rectangle, and nested views intersect their clips.
 */
export function computeClipFrames(polygon: readonly Point[]): ClipFrame[] {
  const anglesDeg = listPolygonEdges(polygon).map(([start, end]) => {
    const angleDeg = (computeSignedAngle({ x: 1, y: 0 }, getVector(start, end)) + 180) % 90;
    // Rounding lets parallel and perpendicular edges share one frame.
    return Number(angleDeg.toFixed(ANGLE_DECIMALS)) % 90;
  });
  return [...new Set(anglesDeg)].map((angleDeg) => ({
    angleDeg,
    rect: getBoundingRect(polygon.map((point) => rotateVector(point, -angleDeg))),
  }));
}
