import { joinDetails } from "../../../core/i18n/join-details";
import type { CaseImage } from "../../images/domain/case-image";
import type { ValueKey } from "../../measurement/domain/tool-definition";
import type { OsteotomyPlan } from "../../osteotomy/domain/osteotomy-plan";
import { presentPlan } from "../../osteotomy/domain/plan-presentation";
import { listImageTimeline, type ComparisonContext, type ComparisonRecords } from "./comparison-source";
import { formatChange, listImageValues, type ComparisonRow, type ImageValue } from "./image-values";

export const OUTCOME_KEYS: readonly ValueKey[] = ["hka", "mpta", "ldfa", "weightBearingLine"];
export const OUTCOME_COLUMNS = ["preop", "planned", "achieved", "difference"] as const;

export interface PlanOutcome {
  plan: OsteotomyPlan;
  /** "Medial opening HTO · Right". */
  title: string;
  target: string;
  /** Names the image of the achieved values, and defines the difference. */
  note: string;
  /** The values and the difference of each row are in the order of `OUTCOME_COLUMNS`. */
  rows: ComparisonRow[];
}

function isTakenBefore({ takenAt }: CaseImage, date: string | null): boolean {
  return takenAt !== null && date !== null && takenAt < date;
}

/**
 * Returns the newest post-op image with an HKA or, without one, the first such follow-up image.
 * Later follow-up images show how the correction held, not what the procedure achieved.
 */
function findResultImage(values: readonly ImageValue[], procedureDate: string | null): CaseImage | undefined {
  const images = values.filter(({ key }) => key === "hka").map(({ image }) => image);
  return (
    images.filter(({ stage }) => stage === "postop").at(-1) ??
    images.find((image) => image.stage === "followup" && !isTakenBefore(image, procedureDate))
  );
}

function findPlanOutcome(
  plan: OsteotomyPlan,
  records: ComparisonRecords,
  context: ComparisonContext,
): PlanOutcome | null {
  const { i18n, formatter, age } = context;
  const timeline = listImageTimeline(records);
  const measurement = records.measurements.find(({ id }) => id === plan.sourceMeasurementId);
  const sourceImage = timeline.find(({ id }) => id === measurement?.imageId);
  if (!measurement?.side || !sourceImage) return null;

  const laterValues = timeline
    .slice(timeline.indexOf(sourceImage) + 1)
    .filter((image) => !isTakenBefore(image, sourceImage.takenAt))
    .flatMap((image) => listImageValues(image, records.measurements, context))
    .filter((value) => value.measurement.side === measurement.side);
  const resultImage = findResultImage(laterValues, records.findings?.procedureDate ?? null);
  if (!resultImage) return null;
  const description = presentPlan(
    { plan, measurement, image: sourceImage, age },
    i18n,
    formatter,
  )?.description;
  if (!description) return null;

  const rows = description.rows.flatMap(({ key, before, after }): ComparisonRow[] => {
    const achieved = laterValues.find((value) => value.image === resultImage && value.key === key);
    if (!achieved || !OUTCOME_KEYS.includes(key)) return [];
    return [{ values: [before, after, achieved], difference: formatChange(after, achieved, context) }];
  });
  const { stage, takenAt } = resultImage;
  return {
    plan,
    title: joinDetails([description.title, i18n.t(`sides.${measurement.side}`)]),
    target: description.target,
    note: i18n.t("comparison:outcome.note", {
      image: joinDetails([i18n.t(`stages.${stage}`), takenAt && formatter.formatDate(takenAt)]),
    }),
    rows,
  };
}

/** Returns an outcome for every plan with a result, because the case does not record which plan was used. */
export function listPlanOutcomes(records: ComparisonRecords, context: ComparisonContext): PlanOutcome[] {
  return records.plans.flatMap((plan) => findPlanOutcome(plan, records, context) ?? []);
}
