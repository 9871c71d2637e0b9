import * as z from "zod";
import { caseSchema } from "../../cases/domain/case";

/** What one row of the library shows. It accepts a damaged row, so that the user can still delete that case. */
export const caseSummarySchema = z.object({
  id: z.string(),
  label: z.string(),
  initials: z.string().nullable(),
  diagnosis: z.string().nullable(),
  side: caseSchema.shape.side.catch("NA"),
  region: caseSchema.shape.region.catch("other"),
  status: caseSchema.shape.status.catch("planning"),
  isSample: z.coerce.boolean(),
  updatedAt: z.string(),
  thumbPath: z.string().nullable(),
});

export type CaseSummary = z.infer<typeof caseSummarySchema>;
