import { useEffectEvent, useLayoutEffect, useMemo, useRef } from "react";
import { useViewport, type Viewport } from "../../canvas/hooks/use-viewport";
import { findFocusRegion, findNextStep, type Drafts } from "../domain/draft-edits";

/**
 * Returns a viewport that shows the region of the next landmark, for a tool that defines regions. It follows the
 * step rather than the tap, so it also works after an undo, for a restored draft and for copied points.
 */
export function useGuidedViewport(drafts: Drafts): Viewport {
  const viewport = useViewport();
  const isGuidingRef = useRef(false);
  const focus = useMemo(() => findFocusRegion(drafts), [drafts]);

  const showFocus = useEffectEvent(() => {
    const wasGuiding = isGuidingRef.current;
    isGuidingRef.current = focus !== null && findNextStep(drafts) !== undefined;
    // Editing a complete measurement keeps the user's own view.
    if (!wasGuiding && !isGuidingRef.current) return;
    if (focus) viewport.focusRegion(focus.region);
    else viewport.fitImage();
  });

  useLayoutEffect(() => showFocus(), [focus?.pointCount]);
  return viewport;
}
