/**
 * Decides what the pointers on the canvas mean. One machine sees the whole touch sequence, so a pinch
 * cannot end in a tap. Every function runs on the UI thread, and is declared before its callers because
 * worklets are not hoisted.
 */
import type { Point } from "../../../core/geometry/point";
import type {
  CanvasEvent,
  MarkEvent,
  Pointer,
  PointerContext,
  PointerInput,
  PointerKind,
} from "./pointer-events";
import { containsPoint } from "./rect-queries";
import type { Handle } from "./scene";
import {
  clampToImage,
  convertToImage,
  convertToScreen,
  moveView,
  type ViewTransform,
} from "./view-transform";

interface PressedState {
  mode: "pressed";
  start: Pointer;
  pointerKind: PointerKind;
}

interface MarkingState extends Omit<PressedState, "mode"> {
  mode: "marking";
  mark: MarkEvent;
  /** From the pointer to the marked point, in viewport points. */
  grabOffset: Point;
}

interface NavigatingState {
  mode: "navigating";
  pointers: Pointer[];
  /** The stylus or mouse that pans. Other contacts are then ignored. */
  exclusiveId?: number;
}

export type PointerState = { mode: "idle" } | PressedState | MarkingState | NavigatingState;

interface Transition {
  state: PointerState;
  event?: CanvasEvent;
  transform?: ViewTransform;
}

export const HIT_RADIUS = 22;
/** The travel, in points, beyond which a press is a drag. */
const DRAG_THRESHOLDS: Record<PointerKind, number> = { finger: 8, stylus: 4, mouse: 3 };

export function findNearestHandle(
  handles: readonly Handle[],
  screenPosition: Point,
  transform: ViewTransform,
): Handle | undefined {
  "worklet";
  let nearestHandle: Handle | undefined;
  let minDistance = HIT_RADIUS;
  for (const handle of handles) {
    const { x, y } = convertToScreen(handle.position, transform);
    const distance = Math.hypot(x - screenPosition.x, y - screenPosition.y);
    if (distance <= minDistance) {
      nearestHandle = handle;
      minDistance = distance;
    }
  }
  return nearestHandle;
}

function canMark({ pointerKind }: PressedState, context: PointerContext): boolean {
  "worklet";
  return pointerKind !== "finger" || !context.isStylusMode;
}

function startMark(
  state: PressedState,
  kind: "placement" | "drawing",
  context: PointerContext,
): MarkingState {
  "worklet";
  const origin = clampToImage(convertToImage(state.start, context.transform), context.bounds.image);
  const mark: MarkEvent = { kind: "mark", target: { kind }, phase: "move", origin, position: origin };
  return { ...state, mode: "marking", mark, grabOffset: { x: 0, y: 0 } };
}

/** Returns null when the drag has nothing to move or draw. */
function startDrag(state: PressedState, context: PointerContext): MarkingState | null {
  "worklet";
  const { handles, transform } = context;
  const imagePosition = convertToImage(state.start, transform);
  const handle =
    findNearestHandle(handles, state.start, transform) ??
    handles.find(({ dragRect }) => dragRect !== undefined && containsPoint(dragRect, imagePosition));
  if (!handle) return context.canDraw ? startMark(state, "drawing", context) : null;

  const { key, position } = handle;
  const { x, y } = convertToScreen(position, transform);
  const origin = { x: position.x, y: position.y };
  return {
    ...state,
    mode: "marking",
    mark: { kind: "mark", target: { kind: "handle", key }, phase: "move", origin, position: origin },
    grabOffset: { x: x - state.start.x, y: y - state.start.y },
  };
}

/** Returns the midpoint of two pointers and the distance between them. */
function measurePinch(first: Point, second: Point): Point & { span: number } {
  "worklet";
  const span = Math.hypot(first.x - second.x, first.y - second.y);
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, span };
}

function updateNavigation(
  previous: NavigatingState,
  contacts: Pointer[],
  context: PointerContext,
): Transition {
  "worklet";
  const { transform, bounds } = context;
  const pointers = contacts.filter(({ id }) => id === (previous.exclusiveId ?? id));
  if (pointers.length === 0) return { state: { mode: "idle" }, event: { kind: "navigationEnd", transform } };

  const state = { ...previous, pointers };
  const [first, second = first] = previous.pointers.flatMap((source) => {
    const destination = pointers.find(({ id }) => id === source.id);
    return destination ? [{ source, destination }] : [];
  });
  if (!first || !second) return { state };

  const source = measurePinch(first.source, second.source);
  const destination = measurePinch(first.destination, second.destination);
  const zoomFactor = source.span > 0 ? destination.span / source.span : 1;
  return { state, transform: moveView(transform, source, destination, zoomFactor, bounds) };
}

function cancelMark({ mark }: MarkingState): MarkEvent {
  "worklet";
  return { ...mark, phase: "cancel", position: mark.origin };
}

function updateMark(state: MarkingState, pointers: Pointer[], context: PointerContext): Transition {
  "worklet";
  const pointer = pointers.find(({ id }) => id === state.start.id);
  if (!pointer) return { state: { mode: "idle" }, event: { ...state.mark, phase: "end" } };
  // A second finger starts a pinch. A second contact beside a stylus is the palm.
  if (pointers.length > 1 && state.pointerKind === "finger") {
    return { state: { mode: "navigating", pointers }, event: cancelMark(state) };
  }
  const screenPosition = { x: pointer.x + state.grabOffset.x, y: pointer.y + state.grabOffset.y };
  const position = clampToImage(convertToImage(screenPosition, context.transform), context.bounds.image);
  const mark = { ...state.mark, position };
  return { state: { ...state, mark }, event: mark };
}

function updatePress(state: PressedState, pointers: Pointer[], context: PointerContext): Transition {
  "worklet";
  const { start, pointerKind } = state;
  const pointer = pointers.find(({ id }) => id === start.id);
  if (!pointer) {
    const tap: CanvasEvent = { kind: "tap", screenPosition: start, transform: context.transform };
    return { state: { mode: "idle" }, event: canMark(state, context) ? tap : { kind: "ignoredTap" } };
  }
  if (pointers.length > 1 && pointerKind === "finger") return { state: { mode: "navigating", pointers } };
  if (Math.hypot(pointer.x - start.x, pointer.y - start.y) < DRAG_THRESHOLDS[pointerKind]) return { state };

  const marking = canMark(state, context) ? startDrag(state, context) : null;
  if (marking) return updateMark(marking, pointers, context);
  const exclusiveId = pointerKind === "finger" ? undefined : start.id;
  return updateNavigation({ mode: "navigating", pointers: [start], exclusiveId }, pointers, context);
}

function holdPress(state: PressedState, context: PointerContext): Transition {
  "worklet";
  if (!canMark(state, context)) return { state };
  const marking = context.canPlace ? startMark(state, "placement", context) : startDrag(state, context);
  return marking ? { state: marking, event: marking.mark } : { state };
}

function cancelSequence(state: PointerState, { transform }: PointerContext): CanvasEvent | undefined {
  "worklet";
  if (state.mode === "marking") return cancelMark(state);
  return state.mode === "navigating" ? { kind: "navigationEnd", transform } : undefined;
}

export function reducePointerInput(
  state: PointerState,
  input: PointerInput,
  context: PointerContext,
): Transition {
  "worklet";
  if (input.kind === "cancel") return { state: { mode: "idle" }, event: cancelSequence(state, context) };
  if (input.kind === "hold") return state.mode === "pressed" ? holdPress(state, context) : { state };

  const { pointers } = input;
  if (input.kind === "start") {
    const [start] = pointers;
    const event = cancelSequence(state, context);
    if (!start || pointers.length > 1) return { state: { mode: "navigating", pointers }, event };
    return { state: { mode: "pressed", start, pointerKind: input.pointerKind }, event };
  }
  if (state.mode === "pressed") return updatePress(state, pointers, context);
  if (state.mode === "marking") return updateMark(state, pointers, context);
  return state.mode === "navigating" ? updateNavigation(state, pointers, context) : { state };
}
