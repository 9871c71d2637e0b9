import { overlayColors } from "../../../theme/tokens";
import type { Shape } from "../../canvas/domain/shape";
import type { ImageGeometry } from "../../measurement/domain/compute-measurement";
import type { ValueContext } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { buildLandmarkMarkers, buildMeasurementShapes } from "../../measurement/domain/measurement-shapes";

/** The dashes tell the two sets apart without color. */
export const PRACTICE_STROKES = {
  own: { color: overlayColors.femur, isDashed: false },
  reference: { color: overlayColors.cut, isDashed: true },
} as const;

export type PracticeRole = keyof typeof PRACTICE_STROKES;

/** Returns the lines and landmarks of `measurement` in the stroke of `role`, without arcs or labels. */
export function buildPracticeShapes(
  measurement: Measurement,
  role: PracticeRole,
  image: ImageGeometry,
  context: ValueContext,
): Shape[] {
  const shapes = [
    ...buildMeasurementShapes({ ...measurement, values: {} }, image, context),
    ...buildLandmarkMarkers(measurement),
  ];
  return shapes.map((shape) => ({ ...shape, ...PRACTICE_STROKES[role] }));
}
