import { getLineVector } from "../../../core/geometry/line";
import { getMeasurementInput, type ImageGeometry } from "./compute-measurement";
import { findLine, indexLandmarks } from "./landmarks";
import type { AnteriorDirection, Measurement } from "./measurement";
import { getRightwardSign, resolveOrientation } from "./orientation";
import { getTool } from "./tool-registry";

/** Returns the direction that the landmarks of `measurement` show, or null when they show none. */
export function inferAnteriorDirection(
  measurement: Measurement,
  image: ImageGeometry,
): AnteriorDirection | null {
  const { anteriorPair } = getTool(measurement.tool);
  const line = anteriorPair && findLine(indexLandmarks(measurement.points), anteriorPair);
  if (!line) return null;
  const { down } = resolveOrientation(getMeasurementInput(measurement, image));
  return getRightwardSign(getLineVector(line), down) === 1 ? "right" : "left";
}

/** Returns the direction that the newest of `measurements` states or shows. They are ordered oldest first. */
export function findAnteriorDirection(
  measurements: readonly Measurement[],
  image: ImageGeometry,
): AnteriorDirection | null {
  return (
    measurements
      .flatMap(
        (measurement) => measurement.anteriorDirection ?? inferAnteriorDirection(measurement, image) ?? [],
      )
      .at(-1) ?? null
  );
}
