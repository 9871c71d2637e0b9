import * as z from "zod";
import { freeTextSchema, idSchema, instantSchema } from "../../../core/field-schemas";
import { pointSchema } from "../../../core/geometry/point";
import { TOOL_KEYS } from "./tool-keys";

export const SIDES = ["R", "L"] as const;
export const ANTERIOR_DIRECTIONS = ["left", "right"] as const;
/** In clockwise order, 90° apart. */
export const SUPERIOR_DIRECTIONS = ["top", "right", "bottom", "left"] as const;
// prettier-ignore
export const VERTEBRAL_LEVELS = [
  "C7", "T1", "T2", "T3", "T4", "T5", "T6", "T7", "T8", "T9", "T10", "T11", "T12",
  "L1", "L2", "L3", "L4", "L5", "S1",
] as const;

const landmarkPointSchema = pointSchema.extend({ key: z.string() });

const valuesSchema = z.record(z.string(), z.number());

const optionsSchema = z.object({
  /** The image is flipped left to right, so a right leg's medial side is image left. */
  isMirrored: z.boolean().optional(),
  /** The image edge toward the patient's head. `top` applies while it is absent. */
  superiorDirection: z.enum(SUPERIOR_DIRECTIONS).optional(),
  /** Femoral head centers come from three rim points each. */
  usesHeadCircle: z.boolean().optional(),
  hasSecondHead: z.boolean().optional(),
  /** The user confirmed anterior and posterior corners that look swapped. */
  areCornersConfirmed: z.boolean().optional(),
  /** A Cobb angle is reported as 180° minus its default value. */
  usesSupplement: z.boolean().optional(),
  upperLevel: z.enum(VERTEBRAL_LEVELS).optional(),
  lowerLevel: z.enum(VERTEBRAL_LEVELS).optional(),
});

export const measurementSchema = z.object({
  id: idSchema,
  imageId: idSchema,
  tool: z.enum(TOOL_KEYS),
  /** In image pixels. A fitted head has its rim points and its center. */
  points: z.array(landmarkPointSchema),
  /** Unrounded. Lengths are in mm on a calibrated image, and in px otherwise. */
  values: valuesSchema,
  /** The unit of the tool's first value. */
  unit: z.enum(["deg", "mm", "pct", "px", "ratio"]),
  side: z.enum(SIDES).nullable(),
  anteriorDirection: z.enum(ANTERIOR_DIRECTIONS).nullable(),
  options: optionsSchema,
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
export type MeasurementOptions = Measurement["options"];
export type MeasurementValues = Measurement["values"];
export type Side = (typeof SIDES)[number];
export type AnteriorDirection = (typeof ANTERIOR_DIRECTIONS)[number];
export type VertebralLevel = (typeof VERTEBRAL_LEVELS)[number];
