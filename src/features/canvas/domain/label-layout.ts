import { rotateVector } from "../../../core/geometry/angle";
import { computeDistance, type Point } from "../../../core/geometry/point";
import { expandRect, type Rect, type Size } from "../../../core/geometry/rect";
import { typography } from "../../../theme/tokens";
import {
  clampToRect,
  clipSegment,
  computeOverlapFraction,
  containsPoint,
  createCenteredRect,
  getRectCenter,
  intersectsRect,
  listPolygonEdges,
  moveRectInside,
  type Segment,
} from "./rect-queries";
import { getImageRect, type ImageSize } from "./scene";
import type { LabelShape, Shape } from "./shape";
import type { Projection } from "./shape-paths";
import { estimateTextWidth, getTextRect } from "./text-metrics";
import { convertRectToScreen, convertToScreen } from "./view-transform";

/** Positions are in viewport points. */
export interface PlacedLabel {
  /** The label's index among the label shapes that were laid out. */
  index: number;
  text: string;
  color: string;
  anchor: Point;
  rect: Rect;
}

interface Surroundings {
  obstacles: readonly Rect[];
  lines: readonly Segment[];
  labels: readonly PlacedLabel[];
  imageRect: Rect;
}

export const LABEL_FONT_SIZE = typography.captionStrong.fontSize;
const LABEL_HEIGHT = 24;
const LABEL_PADDING = 7;
const LABEL_GAP = 4;
const POINT_CLEARANCE = 12;

/** Each cost is in points of leader length. */
const LEADER_LENGTHS = [30, 52, 80, 112, 150, 200];
const COVERED_LINE_COST = 60;
const COVERED_IMAGE_COST = 70;
const CROSSED_LABEL_COST = 80;
/** A horizontal or vertical leader is easily taken for a joint line or an axis. */
const DIRECTION_COST = 30;
const PREFERRED_DIRECTION_SINE = 0.5;
const DIRECTION_COUNT = 16;
const DIRECTIONS = Array.from({ length: DIRECTION_COUNT }, (_, index) =>
  rotateVector({ x: 1, y: 0 }, (360 * index) / DIRECTION_COUNT),
);

function isLabel(shape: Shape): shape is LabelShape {
  return shape.kind === "label";
}

function getLabelSize(text: string, overlayScale: number): Size {
  return {
    width: (estimateTextWidth(text, LABEL_FONT_SIZE) + 2 * LABEL_PADDING) * overlayScale,
    height: LABEL_HEIGHT * overlayScale,
  };
}

function getLabelBounds({ bounds, overlayScale }: Projection): Rect {
  return expandRect(bounds, -LABEL_GAP * overlayScale);
}

/** Returns the area that labels leave free around the image point `position`. */
export function getPointObstacle(position: Point, { transform, overlayScale }: Projection): Rect {
  const center = convertToScreen(position, transform);
  return expandRect({ ...center, width: 0, height: 0 }, POINT_CLEARANCE * overlayScale);
}

export function getLeader({ anchor, rect }: Pick<PlacedLabel, "anchor" | "rect">): Segment {
  return [anchor, clampToRect(anchor, expandRect(rect, -rect.height / 4))];
}

function listShapeObstacles(shape: Shape, projection: Projection): Rect[] {
  if (shape.kind === "marker") return [getPointObstacle(shape.position, projection)];
  return shape.kind === "text" ? [convertRectToScreen(getTextRect(shape), projection.transform)] : [];
}

function listShapeLines(shape: Shape, { transform }: Projection): Segment[] {
  if (shape.kind === "polygon") {
    return listPolygonEdges(shape.points.map((point) => convertToScreen(point, transform)));
  }
  if (shape.kind !== "line" && shape.kind !== "arrow") return [];
  return [[convertToScreen(shape.start, transform), convertToScreen(shape.end, transform)]];
}

function computeCrossingCost(anchor: Point, rect: Rect, { lines, labels }: Surroundings): number {
  const leader = getLeader({ anchor, rect });
  const coversLine = lines.some((line) => clipSegment(line, rect) !== null);
  const crossesLabel = labels.some((label) => clipSegment(leader, label.rect) !== null);
  return (coversLine ? COVERED_LINE_COST : 0) + (crossesLabel ? CROSSED_LABEL_COST : 0);
}

/** Returns the cheapest rectangle near `anchor` that intersects no obstacle. */
function findFreeRect(
  anchor: Point,
  size: Size,
  surroundings: Surroundings,
  projection: Projection,
): Rect | null {
  const { overlayScale } = projection;
  const bounds = getLabelBounds(projection);
  if (size.width > bounds.width || size.height > bounds.height) return null;

  let bestRect: Rect | null = null;
  let minCost = Infinity;
  for (const leaderLength of LEADER_LENGTHS) {
    if (leaderLength >= minCost) break;
    for (const direction of DIRECTIONS) {
      const center = {
        x: anchor.x + direction.x * (leaderLength * overlayScale + size.width / 2),
        y: anchor.y + direction.y * (leaderLength * overlayScale + size.height / 2),
      };
      const rect = moveRectInside(createCenteredRect(center, size), bounds);
      const displacement = computeDistance(center, getRectCenter(rect)) / overlayScale;
      const baseCost =
        leaderLength +
        displacement / 2 +
        Math.abs(Math.abs(direction.y) - PREFERRED_DIRECTION_SINE) * DIRECTION_COST +
        computeOverlapFraction(rect, surroundings.imageRect) * COVERED_IMAGE_COST;
      const paddedRect = expandRect(rect, LABEL_GAP * overlayScale);
      if (baseCost >= minCost || containsPoint(paddedRect, anchor)) continue;
      if (surroundings.obstacles.some((obstacle) => intersectsRect(paddedRect, obstacle))) continue;
      const cost = baseCost + computeCrossingCost(anchor, paddedRect, surroundings);
      if (cost < minCost) {
        bestRect = rect;
        minCost = cost;
      }
    }
  }
  return bestRect;
}

/**
 * Places the labels of `shapes` inside the projection's bounds, clear of each other, of markers and of
 * `reservedRects`, and off the lines and the image where possible. Omits a label whose anchor is out of
 * view or that has no free position.
 */
export function layOutLabels(
  shapes: readonly Shape[],
  image: ImageSize,
  projection: Projection,
  reservedRects: readonly Rect[] = [],
): PlacedLabel[] {
  const obstacles = [...reservedRects, ...shapes.flatMap((shape) => listShapeObstacles(shape, projection))];
  const lines = shapes.flatMap((shape) => listShapeLines(shape, projection));
  const imageRect = convertRectToScreen(getImageRect(image), projection.transform);
  const labels: PlacedLabel[] = [];
  for (const [index, shape] of shapes.filter(isLabel).entries()) {
    const anchor = convertToScreen(shape.anchor, projection.transform);
    if (!containsPoint(expandRect(projection.bounds, POINT_CLEARANCE), anchor)) continue;
    const size = getLabelSize(shape.text, projection.overlayScale);
    const rect = findFreeRect(anchor, size, { obstacles, lines, labels, imageRect }, projection);
    if (!rect) continue;
    labels.push({ index, text: shape.text, color: shape.color, anchor, rect });
    obstacles.push(rect);
    lines.push(getLeader({ anchor, rect }));
  }
  return labels;
}

/** Gives `labels` the current text and anchors of `shapes`, and keeps their positions. */
export function updateLabels(
  labels: readonly PlacedLabel[],
  shapes: readonly Shape[],
  projection: Projection,
): PlacedLabel[] {
  const labelShapes = shapes.filter(isLabel);
  return labels.flatMap(({ index, rect }) => {
    const shape = labelShapes[index];
    if (!shape || !Number.isFinite(shape.anchor.x + shape.anchor.y)) return [];
    const size = getLabelSize(shape.text, projection.overlayScale);
    return {
      index,
      text: shape.text,
      color: shape.color,
      anchor: convertToScreen(shape.anchor, projection.transform),
      rect: moveRectInside(createCenteredRect(getRectCenter(rect), size), getLabelBounds(projection)),
    };
  });
}
