import { rotateVector } from "../../../core/geometry/angle";
import {
  addVectors,
  computeLength,
  getVector,
  normalizeVector,
  scaleVector,
  type Point,
} from "../../../core/geometry/point";
import { expandRect, type Rect } from "../../../core/geometry/rect";
import { clipSegment } from "./rect-queries";
import type { ArcShape, ArrowShape, LabelShape, Shape, TextShape } from "./shape";
import { clampNumber, convertToScreen, type ViewBounds, type ViewTransform } from "./view-transform";

/** How shapes appear in one viewport. */
export interface Projection {
  transform: ViewTransform;
  /** The visible area, in viewport points. */
  bounds: Rect;
  /** Multiplies every size that is constant on screen. */
  overlayScale: number;
  /** Also multiplies the radius of arcs; 1 when omitted. */
  arcScale?: number;
}

/** All the shapes of one style, as one SVG path in viewport points. */
export interface ShapePath {
  styleKey: string;
  data: string;
  color: string;
  width: number;
  isDashed: boolean;
  fillOpacity: number;
}

type StrokedShape = Exclude<Shape, LabelShape | TextShape>;

const DEFAULT_STROKE_WIDTH = 2;
const DEFAULT_ARC_RADIUS = 28;
const FULL_ARC_IMAGE_EDGE = 240;
const MIN_ARC_SCALE = 0.4;
const MARKER_RADIUS = 2;
const ARROWHEAD_ANGLE_DEG = 28;
const ARROWHEAD_BASE_LENGTH = 9;
const CLIP_MARGIN = 16;

/** Shrinks the arcs of an image that is narrow on screen, where they would be wider than the limb. */
export function createCanvasProjection(
  transform: ViewTransform,
  { image, viewport }: ViewBounds,
): Projection {
  const shortEdge = Math.min(image.widthPx, image.heightPx) * transform.scale;
  const arcScale = clampNumber(shortEdge / FULL_ARC_IMAGE_EDGE, MIN_ARC_SCALE, 1);
  return { transform, bounds: { x: 0, y: 0, ...viewport }, overlayScale: 1, arcScale };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function formatPolyline(points: readonly Point[]): string {
  return points.length === 0 ? "" : `M${points.map(formatPoint).join("L")}`;
}

function formatCircle({ x, y }: Point, radius: number): string {
  const arc = `A${formatPoint({ x: radius, y: radius })} 0 1 1 `;
  const left = formatPoint({ x: x - radius, y });
  return `M${left}${arc}${formatPoint({ x: x + radius, y })}${arc}${left}Z`;
}

function formatLine(start: Point, end: Point, { transform, bounds, overlayScale }: Projection): string {
  // A zoomed axis is tens of thousands of points long, and a renderer computes every dash of it.
  const segment = [convertToScreen(start, transform), convertToScreen(end, transform)] as const;
  return formatPolyline(clipSegment(segment, expandRect(bounds, CLIP_MARGIN * overlayScale)) ?? []);
}

function formatArrowhead(shape: ArrowShape, { transform, overlayScale }: Projection): string {
  const direction = getVector(shape.end, shape.start);
  if (computeLength(direction) === 0) return "";
  const length = (ARROWHEAD_BASE_LENGTH + 2 * (shape.width ?? DEFAULT_STROKE_WIDTH)) * overlayScale;
  const offset = scaleVector(normalizeVector(direction), length);
  const tip = convertToScreen(shape.end, transform);
  return formatPolyline([
    addVectors(tip, rotateVector(offset, ARROWHEAD_ANGLE_DEG)),
    tip,
    addVectors(tip, rotateVector(offset, -ARROWHEAD_ANGLE_DEG)),
  ]);
}

function formatArc(shape: ArcShape, { transform, overlayScale, arcScale = 1 }: Projection): string {
  if (computeLength(shape.startDirection) === 0) return "";
  const radius = (shape.screenRadius ?? DEFAULT_ARC_RADIUS) * overlayScale * arcScale;
  const vertex = convertToScreen(shape.vertex, transform);
  const offset = scaleVector(normalizeVector(shape.startDirection), radius);
  const start = formatPoint(addVectors(vertex, offset));
  const end = formatPoint(addVectors(vertex, rotateVector(offset, shape.sweepDeg)));
  const flags = `${Number(Math.abs(shape.sweepDeg) > 180)} ${Number(shape.sweepDeg > 0)}`;
  return `M${start}A${formatPoint({ x: radius, y: radius })} 0 ${flags} ${end}`;
}

function formatShape(shape: StrokedShape, projection: Projection): string {
  const { transform, overlayScale } = projection;
  switch (shape.kind) {
    case "line":
      return formatLine(shape.start, shape.end, projection);
    case "arrow":
      return formatLine(shape.start, shape.end, projection) + formatArrowhead(shape, projection);
    case "polyline":
    case "polygon": {
      const data = formatPolyline(shape.points.map((point) => convertToScreen(point, transform)));
      return shape.kind === "polygon" && data !== "" ? `${data}Z` : data;
    }
    case "circle":
      return formatCircle(convertToScreen(shape.center, transform), shape.radius * transform.scale);
    case "marker":
      return formatCircle(convertToScreen(shape.position, transform), MARKER_RADIUS * overlayScale);
    case "arc":
      return formatArc(shape, projection);
  }
}

function getPathStyle(shape: StrokedShape, overlayScale: number): Omit<ShapePath, "styleKey" | "data"> {
  const { color } = shape;
  if (shape.kind === "marker") {
    return { color, width: DEFAULT_STROKE_WIDTH * overlayScale, isDashed: false, fillOpacity: 1 };
  }
  return {
    color,
    width: (shape.width ?? DEFAULT_STROKE_WIDTH) * overlayScale,
    isDashed: shape.isDashed ?? false,
    fillOpacity: "fillOpacity" in shape ? (shape.fillOpacity ?? 0) : 0,
  };
}

/** Merges `shapes` by style, so that the element count does not grow with the shape count. */
export function buildShapePaths(shapes: readonly Shape[], projection: Projection): ShapePath[] {
  const paths = new Map<string, ShapePath>();
  for (const shape of shapes) {
    if (shape.kind === "label" || shape.kind === "text") continue;
    const data = formatShape(shape, projection);
    // The native path parsers throw on a non-finite number, which coincident landmarks can produce.
    if (data === "" || /NaN|Infinity/.test(data)) continue;
    const style = getPathStyle(shape, projection.overlayScale);
    const styleKey = Object.values(style).join();
    paths.set(styleKey, { ...style, styleKey, data: (paths.get(styleKey)?.data ?? "") + data });
  }
  return [...paths.values()];
}

export function formatSegments(segments: readonly (readonly Point[])[]): string {
  return segments.map(formatPolyline).join("");
}
