import type { Point } from "../../../core/geometry/point";
import { getBoundingRect, type Rect } from "../../../core/geometry/rect";
import { overlayColors } from "../../../theme/tokens";
import {
  createCenteredRect,
  getRectCenter,
  listRectCorners,
  moveRectInside,
} from "../../canvas/domain/rect-queries";
import { getImageRect, type Handle, type ImageSize } from "../../canvas/domain/scene";
import type { Shape } from "../../canvas/domain/shape";

/** A handle of one redaction: a corner, counted clockwise from the top left, or the center when null. */
export interface RedactionTarget {
  redactionIndex: number;
  cornerIndex: number | null;
}

export interface RedactionState {
  redactions: Rect[];
  selection: RedactionTarget | null;
}

const DEFAULT_HEIGHT_FRACTION = 0.08;

/** Rounds outward, so that no pixel is partly hidden. Returns null when `rect` covers none of the image. */
export function clipRedaction(rect: Rect, { widthPx, heightPx }: ImageSize): Rect | null {
  const x = Math.max(0, Math.floor(rect.x));
  const y = Math.max(0, Math.floor(rect.y));
  const width = Math.min(widthPx, Math.ceil(rect.x + rect.width)) - x;
  const height = Math.min(heightPx, Math.ceil(rect.y + rect.height)) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function addRedaction(state: RedactionState, rect: Rect, image: ImageSize): RedactionState {
  const redaction = clipRedaction(rect, image);
  if (redaction === null) return state;
  return {
    redactions: [...state.redactions, redaction],
    selection: { redactionIndex: state.redactions.length, cornerIndex: null },
  };
}

/** Adds a strip across the image, one strip lower each time. Names are usually printed at the top. */
export function addDefaultRedaction(state: RedactionState, image: ImageSize): RedactionState {
  const height = Math.ceil(image.heightPx * DEFAULT_HEIGHT_FRACTION);
  const y = (state.redactions.length * height) % image.heightPx;
  return addRedaction(state, { x: 0, y, width: image.widthPx, height }, image);
}

export function removeSelectedRedaction({ redactions, selection }: RedactionState): RedactionState {
  return {
    redactions: redactions.filter((_rect, index) => index !== selection?.redactionIndex),
    selection: null,
  };
}

function dragRect(rect: Rect, cornerIndex: number | null, position: Point, image: ImageSize): Rect {
  const oppositeCorner = cornerIndex === null ? undefined : listRectCorners(rect)[(cornerIndex + 2) % 4];
  if (oppositeCorner) return clipRedaction(getBoundingRect([oppositeCorner, position]), image) ?? rect;
  const { x, y } = moveRectInside(createCenteredRect(position, rect), getImageRect(image));
  return { ...rect, x: Math.round(x), y: Math.round(y) };
}

/** `state` is the state at the start of the drag, which keeps the opposite corner in place. */
export function dragRedaction(
  state: RedactionState,
  target: RedactionTarget,
  position: Point,
  image: ImageSize,
): RedactionState {
  const redactions = state.redactions.map((rect, index) =>
    index === target.redactionIndex ? dragRect(rect, target.cornerIndex, position, image) : rect,
  );
  return { redactions, selection: target };
}

export function getHandleKey({ redactionIndex, cornerIndex }: RedactionTarget): string {
  return `redaction-${redactionIndex}-${cornerIndex ?? "center"}`;
}

/** Every redaction can be moved, and the selected one can also be resized. */
export function buildRedactionHandles({
  redactions,
  selection,
}: RedactionState): (Handle & { target: RedactionTarget })[] {
  return redactions.flatMap((rect, redactionIndex) => {
    const corners = redactionIndex === selection?.redactionIndex ? listRectCorners(rect) : [];
    return [
      { target: { redactionIndex, cornerIndex: null }, position: getRectCenter(rect), dragRect: rect },
      ...corners.map((position, cornerIndex) => ({ target: { redactionIndex, cornerIndex }, position })),
    ].map((handle) => ({ ...handle, key: getHandleKey(handle.target), color: overlayColors.femur }));
  });
}

/** A black mask alone cannot be seen on the black margin of a radiograph. */
export function buildRedactionOutline(rect: Rect): Shape {
  return {
    kind: "polygon",
    points: listRectCorners(rect),
    color: overlayColors.femur,
    isDashed: true,
    fillOpacity: 0.12,
  };
}
