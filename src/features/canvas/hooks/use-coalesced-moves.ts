import { useEffect, useMemo } from "react";
import type { CanvasEvent } from "../domain/pointer-events";

type EventHandler = (event: CanvasEvent) => void;

interface MoveCoalescer {
  submitEvent: EventHandler;
  discardPendingMove: () => void;
}

/** A later event carries all that this one does. A drawing needs every sample. */
function isReplaceable(event: CanvasEvent): boolean {
  return event.kind === "mark" && event.phase === "move" && event.target.kind !== "drawing";
}

function createMoveCoalescer(handleEvent: EventHandler): MoveCoalescer {
  let isFrameRequested = false;
  let pendingMove: CanvasEvent | null = null;

  function endFrame(): void {
    isFrameRequested = false;
    if (pendingMove) submitEvent(pendingMove);
  }

  function submitEvent(event: CanvasEvent): void {
    const isMove = isReplaceable(event);
    pendingMove = isMove && isFrameRequested ? event : null;
    if (pendingMove) return;
    if (isMove) {
      isFrameRequested = true;
      requestAnimationFrame(endFrame);
    }
    handleEvent(event);
  }

  function discardPendingMove(): void {
    pendingMove = null;
  }

  return { submitEvent, discardPendingMove };
}

/**
 * Passes events to `handleEvent`, but only one move per frame. The UI thread sends moves at the touch
 * screen's rate, and a slower React thread that rendered each of them would fall behind the finger.
 */
export function useCoalescedMoves(handleEvent: EventHandler): EventHandler {
  const { submitEvent, discardPendingMove } = useMemo(() => createMoveCoalescer(handleEvent), [handleEvent]);
  useEffect(() => discardPendingMove, [discardPendingMove]);
  return submitEvent;
}
