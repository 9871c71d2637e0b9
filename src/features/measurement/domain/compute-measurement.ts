import { computeLineLength } from "../../../core/geometry/line";
import type { CaseImage } from "../../images/domain/case-image";
import { findLine, hasLandmarks, indexLandmarks, listRequiredLandmarks } from "./landmarks";
import type { LandmarkPoint, Measurement, MeasurementValues } from "./measurement";
import { resolveOrientation, type OrientationInput } from "./orientation";
import type {
  Construction,
  LandmarkPair,
  Landmarks,
  ToolDefinition,
  ValueDefinition,
} from "./tool-definition";
import type { ToolKey } from "./tool-keys";
import { getTool } from "./tool-registry";

/** Two landmarks nearer than this define no direction. */
const MIN_SEPARATION_PX = 1;

export interface MeasurementInput extends OrientationInput {
  tool: ToolKey;
  points: readonly LandmarkPoint[];
  /** Null leaves lengths in pixels. */
  pxPerMm: number | null;
}

export type MeasurementFailure =
  "missingLandmarks" | "coincidentPoints" | "missingSide" | "missingAnteriorDirection" | "degenerateGeometry";

export type MeasurementResult =
  { ok: true; values: MeasurementValues } | { ok: false; reason: MeasurementFailure };

/** The properties of an image on which values depend. */
export type ImageGeometry = Pick<CaseImage, "pxPerMm" | "verticalOffsetDeg">;

export function getMeasurementInput(
  { tool, points, side, anteriorDirection, options }: Measurement,
  { pxPerMm, verticalOffsetDeg }: ImageGeometry,
): MeasurementInput {
  return { tool, points, side, anteriorDirection, options, pxPerMm, verticalOffsetDeg };
}

function listCoincidentPairs(tool: ToolDefinition, landmarks: Landmarks): LandmarkPair[] {
  const pairs = [...tool.segments.map((segment) => segment.ends), ...(tool.distinctPairs ?? [])];
  return pairs.filter((pair) => {
    const line = findLine(landmarks, pair);
    return line !== null && computeLineLength(line) < MIN_SEPARATION_PX;
  });
}

function findMissingInput(input: MeasurementInput): MeasurementFailure | null {
  const { needs } = getTool(input.tool);
  if (needs === "side" && !input.side) return "missingSide";
  if (needs === "anteriorDirection" && !input.anteriorDirection) return "missingAnteriorDirection";
  return null;
}

/** Returns the construction of each value that the points placed so far define. */
export function listConstructions(
  input: MeasurementInput,
): (Construction & { definition: ValueDefinition })[] {
  if (findMissingInput(input) !== null) return [];
  const tool = getTool(input.tool);
  const landmarks = indexLandmarks(input.points);
  const orientation = resolveOrientation(input);
  const coincidentPairs = listCoincidentPairs(tool, landmarks);

  return tool.values.flatMap((definition) => {
    const usesCoincidentPair = coincidentPairs.some((pair) =>
      pair.every((key) => definition.landmarks.includes(key)),
    );
    if (usesCoincidentPair || !hasLandmarks(landmarks, definition.landmarks)) return [];
    const construction = definition.evaluate(landmarks, orientation);
    return Number.isFinite(construction.value) ? [{ ...construction, definition }] : [];
  });
}

function computeValues(input: MeasurementInput): MeasurementValues {
  const pxPerLengthUnit = input.pxPerMm ?? 1;
  return Object.fromEntries(
    listConstructions(input).map(({ definition, value }) => {
      const scaledValue = definition.unit === "mm" ? value / pxPerLengthUnit : value;
      // Adding 0 turns −0, which JSON cannot store, into 0.
      return [definition.key, scaledValue + 0];
    }),
  );
}

/** Returns every value of `input.tool`, unrounded, or the reason why one of them is undefined. */
export function computeMeasurement(input: MeasurementInput): MeasurementResult {
  const tool = getTool(input.tool);
  const landmarks = indexLandmarks(input.points);
  if (listCoincidentPairs(tool, landmarks).length > 0) return { ok: false, reason: "coincidentPoints" };
  if (!hasLandmarks(landmarks, listRequiredLandmarks(tool, input.options)))
    return { ok: false, reason: "missingLandmarks" };
  const missingInput = findMissingInput(input);
  if (missingInput !== null) return { ok: false, reason: missingInput };
  const values = computeValues(input);
  return tool.values.every(({ key }) => key in values)
    ? { ok: true, values }
    : { ok: false, reason: "degenerateGeometry" };
}

/** Returns `measurement` with the values and the unit that its points give on `image`. */
export function recomputeMeasurement(measurement: Measurement, image: ImageGeometry): Measurement {
  const [{ unit }] = getTool(measurement.tool).values;
  return {
    ...measurement,
    values: computeValues(getMeasurementInput(measurement, image)),
    unit: unit === "mm" && image.pxPerMm === null ? "px" : unit,
  };
}
