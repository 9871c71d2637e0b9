import type { Measurement, MeasurementValues } from "../../measurement/domain/measurement";
import { getTool } from "../../measurement/domain/tool-registry";

/**
 * Keeps typed reference lengths in the unit of the measured ones when an image gains or loses its scale.
 * Between two scales they stay as typed: they are the supervisor's millimeters, not positions on the image.
 */
export function convertReferenceValues(
  { tool, referenceValues }: Measurement,
  previousPxPerMm: number | null,
  pxPerMm: number | null,
): MeasurementValues | null {
  if (referenceValues === null || (previousPxPerMm !== null && pxPerMm !== null)) return referenceValues;
  const convertedValues = { ...referenceValues };
  for (const { key, unit } of getTool(tool).values) {
    const value = referenceValues[key];
    if (unit === "mm" && value !== undefined)
      convertedValues[key] = (value * (previousPxPerMm ?? 1)) / (pxPerMm ?? 1);
  }
  return convertedValues;
}
