import {
  computeDistance,
  computeDotProduct,
  getVector,
  interpolatePoints,
  type Point,
} from "../../../core/geometry/point";
import { clampToRect, listPolygonEdges, listSegments, type Segment } from "./rect-queries";
import type { ShapeGroup } from "./scene";
import type { Shape } from "./shape";
import { getTextRect } from "./text-metrics";
import { clampNumber } from "./view-transform";

function computeSegmentDistance(point: Point, [start, end]: Segment): number {
  const direction = getVector(start, end);
  const squaredLength = computeDotProduct(direction, direction);
  if (squaredLength === 0) return computeDistance(point, start);
  const fraction = clampNumber(computeDotProduct(getVector(start, point), direction) / squaredLength, 0, 1);
  return computeDistance(point, interpolatePoints(start, end, fraction));
}

function computeMinDistance(point: Point, segments: readonly Segment[]): number {
  return segments.reduce((min, segment) => Math.min(min, computeSegmentDistance(point, segment)), Infinity);
}

/** Applies the even-odd rule to a ray from `point` in the positive x direction. */
function isInsidePolygon(point: Point, edges: readonly Segment[]): boolean {
  const crossedEdges = edges.filter(
    ([start, end]) =>
      start.y > point.y !== end.y > point.y &&
      point.x < interpolatePoints(start, end, (point.y - start.y) / (end.y - start.y)).x,
  );
  return crossedEdges.length % 2 === 1;
}

function computeShapeDistance(point: Point, shape: Shape): number {
  switch (shape.kind) {
    case "line":
    case "arrow":
      return computeSegmentDistance(point, [shape.start, shape.end]);
    case "polyline":
      return computeMinDistance(point, listSegments(shape.points));
    case "polygon": {
      const edges = listPolygonEdges(shape.points);
      return shape.fillOpacity > 0 && isInsidePolygon(point, edges) ? 0 : computeMinDistance(point, edges);
    }
    case "circle":
      return Math.abs(computeDistance(point, shape.center) - shape.radius);
    case "marker":
      return computeDistance(point, shape.position);
    case "text":
      return computeDistance(point, clampToRect(point, getTextRect(shape)));
    case "arc":
    case "label":
      return Infinity;
  }
}

/** Returns the group nearest to `point` within `tolerancePx`. Of two equally near, the later is on top. */
export function findNearestGroup<Group extends Pick<ShapeGroup, "shapes">>(
  groups: readonly Group[],
  point: Point,
  tolerancePx: number,
): Group | undefined {
  let nearestGroup: Group | undefined;
  let minDistance = tolerancePx;
  for (const group of groups) {
    for (const shape of group.shapes) {
      const distance = computeShapeDistance(point, shape);
      if (distance <= minDistance) {
        nearestGroup = group;
        minDistance = distance;
      }
    }
  }
  return nearestGroup;
}

/** Returns the group that holds the label at `labelIndex` among the labels of all `groups`. */
export function findLabelGroup(groups: readonly ShapeGroup[], labelIndex: number): ShapeGroup | undefined {
  const groupsByLabel = groups.flatMap((group) =>
    group.shapes.filter((shape) => shape.kind === "label").map(() => group),
  );
  return groupsByLabel[labelIndex];
}
