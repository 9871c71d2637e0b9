import type { TFunction } from "i18next";
import * as z from "zod";
import { convertBlankToNull, validateDate, type FormErrors } from "../../../core/forms/form-values";
import { validateTextLength } from "../../../core/forms/validate-input";
import { followUpSchema, type FollowUp } from "./follow-up";

export const followUpFormSchema = followUpSchema.pick({ romDeg: true, pain: true, imageIds: true }).extend({
  date: z.string().nullable(),
  intervalLabel: z.string(),
  outcome: z.string(),
});

type FollowUpFormValues = z.infer<typeof followUpFormSchema>;

/** The fields of a follow-up that the user edits. */
export type FollowUpDetails = Pick<FollowUp, keyof FollowUpFormValues>;

export function buildFollowUpFormValues(
  followUp: Pick<FollowUp, "date"> & Partial<FollowUp>,
): FollowUpFormValues {
  return {
    date: followUp.date,
    intervalLabel: followUp.intervalLabel ?? "",
    outcome: followUp.outcome ?? "",
    romDeg: followUp.romDeg ?? null,
    pain: followUp.pain ?? null,
    imageIds: followUp.imageIds ?? [],
  };
}

export function validateFollowUpForm(
  values: FollowUpFormValues,
  t: TFunction,
): FormErrors<FollowUpFormValues> {
  return {
    date: values.date === null ? t("editor.dateRequired", { ns: "followUps" }) : validateDate(values.date, t),
    intervalLabel: validateTextLength(values.intervalLabel, t),
    outcome: validateTextLength(values.outcome, t),
  };
}

/** `values` must have passed `validateFollowUpForm`. */
export function parseFollowUpForm(values: FollowUpFormValues): FollowUpDetails {
  return {
    ...values,
    date: followUpSchema.shape.date.parse(values.date),
    intervalLabel: convertBlankToNull(values.intervalLabel),
    outcome: convertBlankToNull(values.outcome),
  };
}
