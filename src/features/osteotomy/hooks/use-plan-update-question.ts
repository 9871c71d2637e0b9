import { useTranslation } from "react-i18next";
import { requestChoice } from "../../../components/modals/request-choice";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import type { CaseImage } from "../../images/domain/case-image";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "../domain/osteotomy-plan";
import { createDescriptionContext, describePlanUpdate } from "../domain/plan-description";
import { solvePlan } from "../domain/recompute-plan";

type AskAboutPlans = (
  plans: readonly OsteotomyPlan[],
  editedMeasurement: Measurement,
  image: CaseImage,
) => Promise<"updatePlans" | "saveAsNew" | null>;

/** Asks how to save an edited measurement that has plans. Resolves with null when the user cancels. */
export function usePlanUpdateQuestion(): AskAboutPlans {
  const { t, i18n } = useTranslation("osteotomy");
  const formatter = useFormatter();

  return async (plans, editedMeasurement, image) => {
    const count = plans.length;
    if (count === 0) return "updatePlans";
    const updates = plans.map((plan) => ({ plan, result: solvePlan(plan, editedMeasurement, image) }));
    const changes = updates.flatMap(({ plan, result }) =>
      describePlanUpdate(plan, result, createDescriptionContext(image, null, i18n, formatter)),
    );
    const updateChoice = {
      value: "updatePlans",
      label: t("update.updatePlans", { count }),
      variant: "primary",
    } as const;
    const newChoice = { value: "saveAsNew", label: t("update.saveAsNew"), variant: "secondary" } as const;
    return requestChoice({
      title: t("update.title", { count }),
      message: [...changes, t("update.alternative", { count })].join("\n\n"),
      choices: updates.every(({ result }) => result.ok) ? [updateChoice, newChoice] : [newChoice],
    });
  };
}
