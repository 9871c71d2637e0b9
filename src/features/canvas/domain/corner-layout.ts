import type { Rect, Size } from "../../../core/geometry/rect";

export type Corner = "topLeft" | "topRight" | "bottomLeft" | "bottomRight";
export type CornerSizes = Partial<Record<Corner, Size>>;

export const CORNER_MARGIN = 10;

/** Returns the rectangles of the controls that float in the corners of `viewport`. */
export function listCornerRects(cornerSizes: CornerSizes, viewport: Size): Rect[] {
  return Object.entries(cornerSizes)
    .filter(([, size]) => size.width > 0 && size.height > 0)
    .map(([corner, size]) => ({
      x: corner.endsWith("Left") ? CORNER_MARGIN : viewport.width - CORNER_MARGIN - size.width,
      y: corner.startsWith("top") ? CORNER_MARGIN : viewport.height - CORNER_MARGIN - size.height,
      ...size,
    }));
}
