import { useEffect, useRef, type CSSProperties, type ReactElement, type TouchEvent } from "react";
import type { CanvasInputProps } from "../../../core/services/canvas-services";
import { getKeyCommand, getZoomFactor } from "./input-mapping";

const CONTAINER_STYLE: CSSProperties = {
  display: "flex",
  flex: 1,
  flexDirection: "column",
  minWidth: 0,
  minHeight: 0,
};

function isUsedByTarget({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  if (target.closest("input, textarea, select, [aria-modal='true']")) return true;
  return key.startsWith("Arrow") && target.closest("[role='slider']") !== null;
}

/** The browser follows a tap with a click on whatever the tap has just opened under the finger. */
function preventClickAfterTap(event: TouchEvent): void {
  const isOnRadiograph = event.target instanceof Element && event.target.matches("[role='img']");
  if (isOnRadiograph && event.cancelable) event.preventDefault();
}

export function DesktopCanvasInput({ onZoom, onKeyCommand, children }: CanvasInputProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const command = getKeyCommand(event);
      if (!command || event.defaultPrevented || isUsedByTarget(event)) return;
      // A held key must not delete or cancel one thing after another.
      if (event.repeat && (command === "delete" || command === "cancel")) return;
      if (onKeyCommand(command)) event.preventDefault();
    }
    window.addEventListener("keydown", handleKeyDown);
    return () => window.removeEventListener("keydown", handleKeyDown);
  }, [onKeyCommand]);

  useEffect(() => {
    const container = containerRef.current;
    if (!container || !onZoom) return undefined;
    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      if (event.buttons !== 0) return;
      const { left, top } = container.getBoundingClientRect();
      onZoom({ x: event.clientX - left, y: event.clientY - top }, getZoomFactor(event));
    };
    // React's own wheel listener is passive, and cannot stop the browser from zooming the page.
    container.addEventListener("wheel", handleWheel, { passive: false });
    return () => container.removeEventListener("wheel", handleWheel);
  }, [onZoom]);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE} onTouchEnd={preventClickAfterTap}>
      {children}
    </div>
  );
}
