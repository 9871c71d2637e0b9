import * as z from "zod";
import { calendarDateSchema, freeTextSchema, idSchema, instantSchema } from "../../../core/field-schemas";
import { pointSchema } from "../../../core/geometry/point";
import { rectSchema } from "../../../core/geometry/rect";
import { IMAGE_DIRECTORY } from "../../../core/services/file-store";
import { calibrationSchema } from "./image-calibration";

export const STAGES = ["preop", "intraop", "postop", "followup"] as const;
export const MAX_IMAGE_EDGE_PX = 4096;
export const MAX_IMAGE_SIZE = { width: MAX_IMAGE_EDGE_PX, height: MAX_IMAGE_EDGE_PX };
export const THUMBNAIL_EDGE_PX = 512;

const edgeLengthSchema = z.int().min(1).max(MAX_IMAGE_EDGE_PX);

export const caseImageSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  stage: z.enum(STAGES),
  filePath: z.string(),
  thumbPath: z.string(),
  widthPx: edgeLengthSchema,
  heightPx: edgeLengthSchema,
  pxPerMm: z.number().positive().nullable(),
  /** Null exactly when `pxPerMm` is null. */
  calibration: calibrationSchema.nullable(),
  /** Uncorrected DICOM spacing. Calibration offers it; nothing applies it automatically. */
  detectorPxPerMm: z.number().positive().nullable(),
  /** The rotation from image up to true up, positive clockwise on screen. */
  verticalOffsetDeg: z.number().min(-180).max(180),
  verticalLine: z.object({ start: pointSchema, end: pointSchema }).nullable(),
  /** Areas whose pixels are absent from every anonymized export. */
  redactions: z.array(rectSchema),
  takenAt: calendarDateSchema.nullable(),
  caption: freeTextSchema.nullable(),
  createdAt: instantSchema,
});

export type CaseImage = z.infer<typeof caseImageSchema>;
export type Stage = CaseImage["stage"];

export function getImagePaths(imageId: string): Pick<CaseImage, "filePath" | "thumbPath"> {
  return {
    filePath: `${IMAGE_DIRECTORY}/${imageId}.jpg`,
    thumbPath: `${IMAGE_DIRECTORY}/${imageId}-thumb.jpg`,
  };
}
