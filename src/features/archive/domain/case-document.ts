import * as z from "zod";
import { annotationSchema } from "../../annotation/domain/annotation";
import { caseSchema } from "../../cases/domain/case";
import { findingsSchema } from "../../cases/domain/findings";
import { followUpSchema } from "../../follow-ups/domain/follow-up";
import { caseImageSchema, type CaseImage } from "../../images/domain/case-image";
import { measurementSchema } from "../../measurement/domain/measurement";
import { osteotomyPlanSchema } from "../../osteotomy/domain/osteotomy-plan";

export const CASE_DOCUMENT_NAME = "case.json";
export const CASE_FORMAT_VERSION = 1;

const archivedImageSchema = caseImageSchema.omit({ filePath: true, thumbPath: true }).extend({
  /** The original's entry name, relative to `case.json`. */
  file: z.string(),
  /** Reveals an original that was edited after export, and so no longer matches its landmarks. */
  byteCount: z.int().positive(),
});

/** The content of `case.json`, described in docs/data-formats.md. */
export const caseDocumentSchema = z.object({
  formatVersion: z.literal(CASE_FORMAT_VERSION),
  case: caseSchema,
  findings: findingsSchema.nullable(),
  images: z.array(archivedImageSchema),
  measurements: z.array(measurementSchema),
  annotations: z.array(annotationSchema),
  plans: z.array(osteotomyPlanSchema),
  followUps: z.array(followUpSchema),
});

export type ArchivedImage = z.infer<typeof archivedImageSchema>;
export type CaseDocument = z.infer<typeof caseDocumentSchema>;

/** Returns the entry name, without extension, of the case's image at `index`: "images/01-preop". */
export function getImageEntryStem(image: CaseImage, index: number): string {
  return `images/${String(index + 1).padStart(2, "0")}-${image.stage}`;
}
