import * as z from "zod";
import type { Point } from "./point";

export interface Size {
  width: number;
  height: number;
}

export const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
});

/** An axis-aligned rectangle whose top-left corner is (`x`, `y`). */
export type Rect = z.infer<typeof rectSchema>;

/** `points` must not be empty. */
export function getBoundingRect(points: readonly Point[]): Rect {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns `rect` grown by `margin` on every side. */
export function expandRect(rect: Rect, margin: number): Rect {
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
}
