import type { Size } from "./rect";

/** Scales `size` down proportionally until it fits in `bounds`. Returns whole numbers of at least 1. */
export function fitSizeWithin(size: Size, bounds: Size): Size {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
