import { useRef } from "react";
import { Keyboard } from "react-native";
import { computeDistance, type Point } from "../../../core/geometry/point";
import { useServices } from "../../../core/services/services-context";
import type { EditPhase } from "../domain/history";
import { findLabelGroup, findNearestGroup } from "../domain/hit-test";
import type { PlacedLabel } from "../domain/label-layout";
import type { CanvasEvent, MarkEvent } from "../domain/pointer-events";
import { findNearestHandle, HIT_RADIUS } from "../domain/pointer-machine";
import { containsPoint } from "../domain/rect-queries";
import type { Drawing, Handle, ShapeGroup } from "../domain/scene";
import type { Shape } from "../domain/shape";
import { appendSample, listSamples, type Stroke } from "../domain/stroke";
import { clampToImage, convertToImage, type ViewTransform } from "../domain/view-transform";
import { showStylusHint } from "../store/stylus-store";
import type { SettledView, Viewport } from "../store/viewport";
import { useCoalescedMoves } from "./use-coalesced-moves";
import { useStableCallback } from "./use-stable-callback";

/** Positions are in image pixels, and inside the image. */
export interface CanvasHandlers {
  /** While defined, a tap or a released hold places a point, also near a handle. */
  onPlacePoint?: (position: Point) => void;
  /** Also receives each nudge of the selected handle, with the phase `end`. */
  onDragHandle?: (key: string, position: Point, phase: EditPhase) => void;
  onSelectHandle?: (key: string) => void;
  /** Receives null for a tap that hits no shape. */
  onSelectGroup?: (id: string | null) => void;
  drawing?: Drawing;
}

/** The hold, drag or drawing in progress. */
export interface ActiveMark extends MarkEvent {
  stroke: Stroke;
}

interface CanvasContent {
  viewport: Viewport;
  view: SettledView;
  savedGroups: readonly ShapeGroup[];
  savedLabels: readonly PlacedLabel[];
  activeShapes: readonly Shape[];
  activeLabels: readonly PlacedLabel[];
  handles: readonly Handle[];
}

/** In points. */
const MIN_SAMPLE_DISTANCE = 1.5;
const MIN_SPAN_LENGTH = 4;

/** Returns the function, of constant identity, that turns the pointer machine's events into `handlers` calls. */
export function useCanvasEvents(
  { viewport, view, savedGroups, savedLabels, activeShapes, activeLabels, handles }: CanvasContent,
  { onPlacePoint, onDragHandle, onSelectHandle, onSelectGroup, drawing }: CanvasHandlers,
  onMarkChange: (mark: ActiveMark | null) => void,
): (event: CanvasEvent) => void {
  const { haptics } = useServices();
  const strokeRef = useRef<Stroke>([]);

  function placePoint(position: Point): void {
    haptics.playLightImpact();
    onPlacePoint?.(position);
  }

  function selectAt(screenPosition: Point, transform: ViewTransform): void {
    const isTapped = ({ rect }: PlacedLabel): boolean => containsPoint(rect, screenPosition);
    const savedLabel = savedLabels.find(isTapped);
    if (savedLabel) return onSelectGroup?.(findLabelGroup(savedGroups, savedLabel.index)?.id ?? null);
    const handle = findNearestHandle(handles, screenPosition, transform);
    if (handle) return onSelectHandle?.(handle.key);
    if (activeLabels.some(isTapped)) return;

    const activeGroup = { id: null, shapes: activeShapes };
    const position = convertToImage(screenPosition, transform);
    const group = findNearestGroup([...savedGroups, activeGroup], position, HIT_RADIUS / transform.scale);
    if (group !== activeGroup) onSelectGroup?.(group?.id ?? null);
  }

  function handleTap(screenPosition: Point, transform: ViewTransform): void {
    // The number keypads of iOS have no key that closes them.
    if (Keyboard.isVisible()) return Keyboard.dismiss();
    if (!onPlacePoint) return selectAt(screenPosition, transform);
    const tapPosition = convertToImage(screenPosition, transform);
    const position = clampToImage(tapPosition, view.bounds.image);
    if (computeDistance(tapPosition, position) * transform.scale <= HIT_RADIUS) placePoint(position);
  }

  function updateDrawing({ phase, origin, position }: MarkEvent): Stroke {
    const { scale } = view.transform;
    const isStroke = drawing?.kind === "stroke";
    const previous = isStroke && strokeRef.current.length > 0 ? strokeRef.current : [[origin]];
    const stroke = appendSample(
      previous,
      position,
      (isStroke ? MIN_SAMPLE_DISTANCE : MIN_SPAN_LENGTH) / scale,
    );
    strokeRef.current = phase === "move" ? stroke : [];
    if (phase === "end") {
      const points = listSamples(stroke);
      if (points.length > 1) drawing?.onDraw(points);
    }
    return stroke;
  }

  function handleMark(mark: MarkEvent): void {
    const { target, phase, position } = mark;
    const stroke = target.kind === "drawing" ? updateDrawing(mark) : [];
    onMarkChange(phase === "move" ? { ...mark, stroke } : null);
    if (target.kind === "handle") onDragHandle?.(target.key, position, phase);
    if (target.kind === "placement" && phase === "end") placePoint(position);
  }

  const handleEvent = useStableCallback((event: CanvasEvent) => {
    if (event.kind === "mark") handleMark(event);
    else if (event.kind === "tap") handleTap(event.screenPosition, event.transform);
    else if (event.kind === "navigationEnd") viewport.endNavigation(event.transform);
    else showStylusHint();
  });
  return useCoalescedMoves(handleEvent);
}
