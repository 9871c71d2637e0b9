import type { TFunction } from "i18next";
import * as z from "zod";
import { convertBlankToNull, validateDate, type FormErrors } from "../../../core/forms/form-values";
import { validateTextLength } from "../../../core/forms/validate-input";
import type { Case } from "../../cases/domain/case";
import { STAGES, type CaseImage, type Stage } from "./case-image";

/** The fields of an image as the user types them. */
export const imageDetailsSchema = z.object({
  stage: z.enum(STAGES),
  takenAt: z.string().nullable(),
  caption: z.string(),
});

export type ImageDetails = z.infer<typeof imageDetailsSchema>;

const STAGE_BY_STATUS: Record<Case["status"], Stage> = {
  planning: "preop",
  operated: "postop",
  followUp: "followup",
  closed: "followup",
};

/** `requestedStage` comes from a route, and on the desktop from the address. */
export function getInitialStage(requestedStage: string | undefined, caseStatus: Case["status"]): Stage {
  return STAGES.find((stage) => stage === requestedStage) ?? STAGE_BY_STATUS[caseStatus];
}

export function validateImageDetails(
  { takenAt, caption }: Omit<ImageDetails, "stage">,
  t: TFunction,
): FormErrors<ImageDetails> {
  return {
    takenAt: takenAt === null ? undefined : validateDate(takenAt, t),
    caption: validateTextLength(caption, t),
  };
}

export function parseImageDetails({
  stage,
  takenAt,
  caption,
}: ImageDetails): Pick<CaseImage, keyof ImageDetails> {
  return { stage, takenAt, caption: convertBlankToNull(caption) };
}
