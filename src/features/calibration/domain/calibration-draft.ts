import * as z from "zod";
import { parseNumberInput, type NumberRule } from "../../../core/forms/parse-number-input";
import { fitCircle } from "../../../core/geometry/circle";
import { computeLineLength } from "../../../core/geometry/line";
import type { Formatter } from "../../../core/i18n/formatter";
import { createPlacement, placementSchema } from "../../canvas/domain/placement";
import type { Shape } from "../../canvas/domain/shape";
import {
  MAX_CALIBRATION_MM,
  MIN_CALIBRATION_MM,
  type Calibration,
} from "../../images/domain/image-calibration";
import { computeBallDiameter, computePxPerMm } from "./calibration-scale";
import { createLinePlacement, findMarkedLine, LINE_KEYS, listPositions, MARK_COLOR } from "./marked-line";

/** Below this, an error of one pixel changes every length by more than 2%. */
export const RELIABLE_SPAN_PX = 50;

export const KNOWN_LENGTH_RULE: NumberRule = { unit: "mm", min: MIN_CALIBRATION_MM, max: MAX_CALIBRATION_MM };

export const POINT_KEYS = { line: LINE_KEYS, ball: ["rim1", "rim2", "rim3"], detector: [] } as const;

export const calibrationDraftSchema = z.object({
  method: z.enum(["line", "ball", "detector"]),
  /** Holds the points of both the line and the ball, so that changing the method loses neither. */
  placement: placementSchema,
  lengthTexts: z.object({ line: z.string(), ball: z.string() }),
});

export type CalibrationDraft = z.infer<typeof calibrationDraftSchema>;
export type CalibrationMethod = CalibrationDraft["method"];

/** Returns the draft that reproduces `calibration`. */
export function createCalibrationDraft(
  calibration: Calibration | null,
  formatter: Formatter,
): CalibrationDraft {
  // Every decimal is kept, so that saving again does not change the scale.
  const formatLength = (lengthMm: number): string =>
    formatter.formatNumber(lengthMm, String(lengthMm).split(".")[1]?.length ?? 0);
  if (calibration?.source === "line") {
    const lengthTexts = { line: formatLength(calibration.lengthMm), ball: "" };
    return { method: "line", placement: createLinePlacement(calibration), lengthTexts };
  }
  if (calibration?.source === "ball") {
    const points = calibration.rimPoints.map((point, index) => ({ key: `rim${index + 1}`, ...point }));
    const lengthTexts = { line: "", ball: formatLength(calibration.diameterMm) };
    return { method: "ball", placement: createPlacement(points), lengthTexts };
  }
  return { method: "line", placement: createPlacement(), lengthTexts: { line: "", ball: "" } };
}

/** Returns the line's length or the ball's diameter in pixels, or null when the points give none. */
export function measureSpan({ method, placement }: CalibrationDraft): number | null {
  if (method === "line") {
    const line = findMarkedLine(placement);
    return line && computeLineLength(line);
  }
  return computeBallDiameter(listPositions(placement, POINT_KEYS[method]));
}

/** Returns null until the points and the typed length are valid. */
export function computeImageScale(
  draft: CalibrationDraft,
  detectorPxPerMm: number | null,
): { pxPerMm: number; calibration: Calibration } | null {
  const { method, placement } = draft;
  if (method === "detector") {
    return detectorPxPerMm === null
      ? null
      : { pxPerMm: detectorPxPerMm, calibration: { source: "dicomDetector" } };
  }
  const length = parseNumberInput(draft.lengthTexts[method], KNOWN_LENGTH_RULE);
  if (!length.ok) return null;
  const line = findMarkedLine(placement);
  const calibration: Calibration | null =
    method === "line"
      ? line && { source: "line", ...line, lengthMm: length.value }
      : { source: "ball", rimPoints: listPositions(placement, POINT_KEYS.ball), diameterMm: length.value };
  if (calibration === null) return null;
  const pxPerMm = computePxPerMm(calibration);
  return pxPerMm === null ? null : { pxPerMm, calibration };
}

export function buildCalibrationShapes({ method, placement }: CalibrationDraft): Shape[] {
  if (method === "line") {
    const line = findMarkedLine(placement);
    return line ? [{ kind: "line", ...line, color: MARK_COLOR }] : [];
  }
  const circle = fitCircle(listPositions(placement, POINT_KEYS[method]));
  return circle ? [{ kind: "circle", ...circle, color: MARK_COLOR }] : [];
}
