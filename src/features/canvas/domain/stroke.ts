import { computeDistance, type Point } from "../../../core/geometry/point";

/**
 * The samples of a drawing in progress, in sections that each start at the previous section's end.
 * A new sample changes only the last section, so the others need no projection or render.
 */
export type Stroke = readonly (readonly Point[])[];

const MAX_SECTION_LENGTH = 64;

/** Ignores a `sample` that is nearer than `minDistancePx` to the last one. */
export function appendSample(stroke: Stroke, sample: Point, minDistancePx: number): Stroke {
  const lastSection = stroke[stroke.length - 1] ?? [];
  const lastSample = lastSection[lastSection.length - 1];
  if (!lastSample) return [[sample]];
  if (computeDistance(lastSample, sample) < minDistancePx) return stroke;
  if (lastSection.length >= MAX_SECTION_LENGTH) return [...stroke, [lastSample, sample]];
  return [...stroke.slice(0, -1), [...lastSection, sample]];
}

export function listSamples(stroke: Stroke): Point[] {
  return stroke.flatMap((section, index) => (index === 0 ? section : section.slice(1)));
}
