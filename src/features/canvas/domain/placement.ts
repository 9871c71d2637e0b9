import * as z from "zod";
import { pointSchema, type Point } from "../../../core/geometry/point";

const keyedPointSchema = pointSchema.extend({ key: z.string() });

export const placementSchema = z.object({
  points: z.array(keyedPointSchema),
  selectedKey: z.string().nullable(),
});

export type KeyedPoint = z.infer<typeof keyedPointSchema>;

/** The state of placing named points. The caller supplies their order as `keys`. */
export type Placement = z.infer<typeof placementSchema>;

export function createPlacement(points: readonly KeyedPoint[] = []): Placement {
  return { points: [...points], selectedKey: null };
}

export function findPoint(placement: Placement, key: string): KeyedPoint | undefined {
  return placement.points.find((point) => point.key === key);
}

/** Returns the first of `keys` that is not placed, or null when none remains. */
export function getNextKey<Key extends string>(placement: Placement, keys: readonly Key[]): Key | null {
  return keys.find((key) => !findPoint(placement, key)) ?? null;
}

export function placeNextPoint(placement: Placement, keys: readonly string[], { x, y }: Point): Placement {
  const key = getNextKey(placement, keys);
  if (key === null) return placement;
  return { ...placement, points: [...placement.points, { key, x, y }], selectedKey: key };
}

export function movePoint(placement: Placement, key: string, { x, y }: Point): Placement {
  const points = placement.points.map((point) => (point.key === key ? { ...point, x, y } : point));
  return { ...placement, points, selectedKey: key };
}

export function removePoint(placement: Placement, key: string): Placement {
  return { ...placement, points: placement.points.filter((point) => point.key !== key), selectedKey: null };
}

export function selectPoint(placement: Placement, selectedKey: string | null): Placement {
  return { ...placement, selectedKey };
}
