import type { Point } from "../../../core/geometry/point";
import type { EditPhase } from "./history";
import type { Handle } from "./scene";
import type { ViewBounds, ViewTransform } from "./view-transform";

export type PointerKind = "finger" | "stylus" | "mouse";

/** A position in viewport points. */
export interface Pointer extends Point {
  id: number;
}

/** `pointers` holds every pointer in contact after the input. `start` is the first contact of a sequence. */
export type PointerInput =
  | { kind: "start"; pointers: Pointer[]; pointerKind: PointerKind }
  | { kind: "update"; pointers: Pointer[] }
  | { kind: "hold" }
  | { kind: "cancel" };

export interface PointerContext {
  bounds: ViewBounds;
  transform: ViewTransform;
  /** The handles that can be dragged. */
  handles: readonly Handle[];
  canPlace: boolean;
  canDraw: boolean;
  isStylusMode: boolean;
}

type MarkTarget = { kind: "placement" } | { kind: "drawing" } | { kind: "handle"; key: string };

/** Positions are in image pixels. `origin` is the position at which the mark started. */
export interface MarkEvent {
  kind: "mark";
  target: MarkTarget;
  phase: EditPhase;
  origin: Point;
  position: Point;
}

export type CanvasEvent =
  | MarkEvent
  | { kind: "tap"; screenPosition: Point; transform: ViewTransform }
  | { kind: "ignoredTap" }
  | { kind: "navigationEnd"; transform: ViewTransform };
