import { interpolatePoints, type Point } from "../../../core/geometry/point";
import type { Rect, Size } from "../../../core/geometry/rect";
import { clampNumber } from "./view-transform";

export type Segment = readonly [start: Point, end: Point];

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  "worklet";
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Returns the fraction of the area of `rect` that lies inside `other`. */
export function computeOverlapFraction(rect: Rect, other: Rect): number {
  const width = Math.min(rect.x + rect.width, other.x + other.width) - Math.max(rect.x, other.x);
  const height = Math.min(rect.y + rect.height, other.y + other.height) - Math.max(rect.y, other.y);
  return (Math.max(width, 0) * Math.max(height, 0)) / (rect.width * rect.height);
}

export function createCenteredRect(center: Point, { width, height }: Size): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getRectCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** Returns the point of `rect` that is nearest to `point`. */
export function clampToRect(point: Point, rect: Rect): Point {
  return {
    x: clampNumber(point.x, rect.x, rect.x + rect.width),
    y: clampNumber(point.y, rect.y, rect.y + rect.height),
  };
}

/** Translates `rect` by the shortest distance that puts it inside `bounds`. */
export function moveRectInside(rect: Rect, bounds: Rect): Rect {
  const { width, height } = rect;
  return {
    x: clampNumber(rect.x, bounds.x, bounds.x + bounds.width - width),
    y: clampNumber(rect.y, bounds.y, bounds.y + bounds.height - height),
    width,
    height,
  };
}

/** Returns the part of a segment inside `rect`, or null when there is none (Liang–Barsky). */
export function clipSegment([start, end]: Segment, rect: Rect): Segment | null {
  let entryFraction = 0;
  let exitFraction = 1;
  for (const axis of ["x", "y"] as const) {
    const delta = end[axis] - start[axis];
    const minOffset = rect[axis] - start[axis];
    const maxOffset = minOffset + (axis === "x" ? rect.width : rect.height);
    if (delta === 0) {
      if (minOffset > 0 || maxOffset < 0) return null;
    } else {
      entryFraction = Math.max(entryFraction, Math.min(minOffset / delta, maxOffset / delta));
      exitFraction = Math.min(exitFraction, Math.max(minOffset / delta, maxOffset / delta));
    }
  }
  if (entryFraction > exitFraction) return null;
  return [interpolatePoints(start, end, entryFraction), interpolatePoints(start, end, exitFraction)];
}

/** Returns the segments between consecutive `points`. */
export function listSegments(points: readonly Point[]): Segment[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    return end ? [[start, end] as const] : [];
  });
}

export function listPolygonEdges(polygon: readonly Point[]): Segment[] {
  return listSegments([...polygon, ...polygon.slice(0, 1)]);
}

/** Returns the corners clockwise from the top left. */
export function listRectCorners({ x, y, width, height }: Rect): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}
