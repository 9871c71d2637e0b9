import * as z from "zod";
import { freeTextSchema, idSchema, instantSchema } from "../../../core/field-schemas";
import { pointSchema } from "../../../core/geometry/point";

export const landmarkPointSchema = pointSchema.extend({ key: z.string() });

const valuesSchema = z.record(z.string(), z.number());

export const measurementSchema = z.object({
  id: idSchema,
  imageId: idSchema,
  tool: z.string(),
  /** In image pixels. */
  points: z.array(landmarkPointSchema),
  /** Unrounded. Lengths are in mm on a calibrated image, and in px otherwise. */
  values: valuesSchema,
  /** The unit of the tool's first value. */
  unit: z.enum(["deg", "mm", "pct", "px", "ratio"]),
  side: z.enum(["L", "R"]).nullable(),
  anteriorDirection: z.enum(["left", "right"]).nullable(),
  options: z.object({}),
  /** Shared by the measurements of one guided pass. */
  groupId: idSchema.nullable(),
  /** `reference` is a supervisor's measurement; `practice` is an attempt to repeat one. */
  role: z.enum(["own", "reference", "practice"]),
  /** The measurement that a practice attempt repeats. */
  referenceId: idSchema.nullable(),
  /** A supervisor's values, typed beside the user's own. */
  referenceValues: valuesSchema.nullable(),
  isHidden: z.boolean(),
  note: freeTextSchema.nullable(),
  createdAt: instantSchema,
});

export type LandmarkPoint = z.infer<typeof landmarkPointSchema>;
export type Measurement = z.infer<typeof measurementSchema>;
