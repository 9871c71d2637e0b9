import { addVectors, type Point } from "../../../core/geometry/point";
import type { KeyCommandHandler, NudgeDirection } from "../../../core/services/canvas-services";
import type { EditPhase } from "../domain/history";
import type { Handle, ImageSize } from "../domain/scene";
import { clampToImage } from "../domain/view-transform";
import type { CanvasHandlers } from "./use-canvas-events";
import { useKeyCommands } from "./use-key-commands";
import { useStableCallback } from "./use-stable-callback";

/** A held button sends `move` phases, then `end` without a direction, and so is one undo step. */
export type NudgeHandler = (direction: NudgeDirection | null, phase?: EditPhase) => void;

interface Nudge {
  nudgeHandle: NudgeHandler;
  handleArrowKey: KeyCommandHandler;
}

const OFFSETS_PX: Record<NudgeDirection, Point> = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

/** Moves `handle` by one image pixel. Both functions keep their identity. */
export function useNudge(
  handle: Handle | undefined,
  image: ImageSize,
  onDragHandle: CanvasHandlers["onDragHandle"],
): Nudge {
  const nudgeHandle: NudgeHandler = useStableCallback((direction, phase = "end") => {
    if (!handle) return;
    const position = direction ? addVectors(handle.position, OFFSETS_PX[direction]) : handle.position;
    onDragHandle?.(handle.key, clampToImage(position, image), phase);
  });
  const arrowActions = {
    left: () => nudgeHandle("left"),
    up: () => nudgeHandle("up"),
    down: () => nudgeHandle("down"),
    right: () => nudgeHandle("right"),
  };
  return { nudgeHandle, handleArrowKey: useKeyCommands(handle ? arrowActions : {}) };
}
