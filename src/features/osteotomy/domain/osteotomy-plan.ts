import * as z from "zod";
import { idSchema, instantSchema } from "../../../core/field-schemas";
import { pointSchema } from "../../../core/geometry/point";

const PROCEDURES = ["HTO_open", "HTO_close", "DFO_open", "DFO_close"] as const;
export const WHAT_IF_MODES = ["angle", "wedge"] as const;

const cutSchema = z.object({
  procedure: z.enum(PROCEDURES),
  hinge: pointSchema,
  /** On the cortex where the wedge has its base. */
  cutEnd: pointSchema,
  correctionDeg: z.number().nonnegative(),
  wedgeMm: z.number().nonnegative().nullable(),
});

export const osteotomyPlanSchema = cutSchema.extend({
  id: idSchema,
  caseId: idSchema,
  sourceMeasurementId: idSchema,
  targetMode: z.enum(["pct", "hka"]),
  targetValue: z.number(),
  /** Coincides with `hinge`. */
  cutStart: pointSchema,
  postHKA: z.number(),
  postMPTA: z.number(),
  postLDFA: z.number(),
  /** The DFO of a double-level plan, whose own cut is then the HTO. */
  femoralLevel: cutSchema.extend({ targetLdfa: z.number() }).nullable(),
  options: z.object({
    /** The width of the simulated segment, in plateau widths. */
    segmentWidthRatio: z.number().positive().optional(),
    /** The user entered the correction itself. `targetValue` is then the HKA that results from it. */
    whatIfMode: z.enum(WHAT_IF_MODES).optional(),
  }),
  createdAt: instantSchema,
});

export type OsteotomyPlan = z.infer<typeof osteotomyPlanSchema>;
export type Procedure = OsteotomyPlan["procedure"];
