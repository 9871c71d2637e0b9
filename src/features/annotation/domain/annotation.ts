import * as z from "zod";
import { freeTextSchema, idSchema, instantSchema } from "../../../core/field-schemas";
import { pointSchema } from "../../../core/geometry/point";

export const ANNOTATION_KINDS = ["freehand", "line", "arrow", "text", "circle"] as const;

export const annotationSchema = z.object({
  id: idSchema,
  imageId: idSchema,
  kind: z.enum(ANNOTATION_KINDS),
  /** In image pixels: a stroke's samples, a line's two ends, a text's position, or a circle's center and rim. */
  geometry: z.object({ points: z.array(pointSchema).min(1) }),
  text: freeTextSchema.nullable(),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  width: z.number().positive(),
  createdAt: instantSchema,
});

export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationKind = Annotation["kind"];
export type AnnotationContent = Omit<Annotation, "id" | "imageId" | "createdAt">;
