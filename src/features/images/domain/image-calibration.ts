import * as z from "zod";
import { pointSchema } from "../../../core/geometry/point";

export const MIN_CALIBRATION_MM = 1;
export const MAX_CALIBRATION_MM = 500;

const knownLengthSchema = z.number().min(MIN_CALIBRATION_MM).max(MAX_CALIBRATION_MM);

/** Where an image's `pxPerMm` came from. */
export const calibrationSchema = z.discriminatedUnion("source", [
  z.object({ source: z.literal("line"), start: pointSchema, end: pointSchema, lengthMm: knownLengthSchema }),
  z.object({
    source: z.literal("ball"),
    rimPoints: z.array(pointSchema).length(3),
    diameterMm: knownLengthSchema,
  }),
  /** Spacing that the DICOM header marks as calibrated. */
  z.object({ source: z.literal("dicomCalibrated") }),
  /** Spacing corrected by the header's estimated magnification. */
  z.object({ source: z.literal("dicomEstimated") }),
  /** Uncorrected detector spacing that the user accepted in Calibration. */
  z.object({ source: z.literal("dicomDetector") }),
]);

export type Calibration = z.infer<typeof calibrationSchema>;

/** The scale that a DICOM header states. */
export interface DicomScale {
  pxPerMm: number;
  source: Exclude<Calibration["source"], "line" | "ball">;
}
