import type { Point } from "../../../core/geometry/point";

/** Positions are in image pixels. Stroke widths, arc radii and label sizes are constant on screen. */
interface Stroke {
  color: string;
  /** In points; 2 when omitted. */
  width?: number;
  isDashed?: boolean;
}

export interface LineShape extends Stroke {
  kind: "line";
  start: Point;
  end: Point;
}

export interface ArrowShape extends Stroke {
  kind: "arrow";
  start: Point;
  end: Point;
}

export interface PolylineShape extends Stroke {
  kind: "polyline";
  points: readonly Point[];
}

export interface PolygonShape extends Stroke {
  kind: "polygon";
  points: readonly Point[];
  fillOpacity: number;
}

export interface CircleShape extends Stroke {
  kind: "circle";
  center: Point;
  radius: number;
  fillOpacity?: number;
}

/** Marks the angle from `startDirection` through `sweepDeg`, positive clockwise on screen. */
export interface ArcShape extends Stroke {
  kind: "arc";
  vertex: Point;
  startDirection: Point;
  sweepDeg: number;
  /** In points. Separates arcs that share a vertex. */
  screenRadius?: number;
}

/** A landmark that is shown but cannot be dragged. */
export interface MarkerShape {
  kind: "marker";
  position: Point;
  color: string;
}

/** A value that the renderer places near `anchor`, with a leader line. */
export interface LabelShape {
  kind: "label";
  anchor: Point;
  text: string;
  color: string;
}

/** Text that the user placed, centered on `position`. It scales with the image. */
export interface TextShape {
  kind: "text";
  position: Point;
  text: string;
  color: string;
  fontSizePx: number;
}

export type Shape =
  | LineShape
  | ArrowShape
  | PolylineShape
  | PolygonShape
  | CircleShape
  | ArcShape
  | MarkerShape
  | LabelShape
  | TextShape;
