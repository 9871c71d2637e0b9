import * as z from "zod";
import { caseSchema } from "../../cases/domain/case";

/** What one row of the library shows. */
export const caseSummarySchema = caseSchema
  .omit({ age: true, sex: true, notes: true, createdAt: true })
  .extend({ isSample: z.coerce.boolean(), thumbPath: z.string().nullable() });

export type CaseSummary = z.infer<typeof caseSummarySchema>;
