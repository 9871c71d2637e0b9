import type { i18n as I18n } from "i18next";
import type { Findings } from "../../cases/domain/findings";
import type { FollowUp } from "../../follow-ups/domain/follow-up";
import { STAGES, type CaseImage } from "../../images/domain/case-image";
import type { ValueContext } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "../../osteotomy/domain/osteotomy-plan";

/** The records of one case. Each list is ordered oldest first. */
export interface ComparisonRecords {
  findings: Findings | null;
  images: readonly CaseImage[];
  measurements: readonly Measurement[];
  plans: readonly OsteotomyPlan[];
  followUps: readonly FollowUp[];
}

export type ComparisonContext = Pick<ValueContext, "i18n" | "formatter" | "age">;

function compareStages(first: CaseImage, second: CaseImage): number {
  return STAGES.indexOf(first.stage) - STAGES.indexOf(second.stage);
}

function compareDates(first: CaseImage, second: CaseImage): number {
  return Date.parse(first.takenAt ?? first.createdAt) - Date.parse(second.takenAt ?? second.createdAt);
}

/**
 * Returns the images oldest first. An image without `takenAt` gets the date of its follow-up.
 * While an image has no date, the stage takes precedence: the import time says little about the order.
 */
export function listImageTimeline({
  images,
  followUps,
}: Pick<ComparisonRecords, "images" | "followUps">): CaseImage[] {
  const datedImages = images.map((image) => ({
    ...image,
    takenAt: image.takenAt ?? followUps.find(({ imageIds }) => imageIds.includes(image.id))?.date ?? null,
  }));
  return datedImages.every(({ takenAt }) => takenAt !== null)
    ? datedImages.sort((first, second) => compareDates(first, second) || compareStages(first, second))
    : datedImages.sort((first, second) => compareStages(first, second) || compareDates(first, second));
}

/** Returns "Post-op", or "Post-op 2" when `timeline` has several images of that stage. */
export function getTimelineName(image: CaseImage, timeline: readonly CaseImage[], i18n: I18n): string {
  const stageName = i18n.t(`stages.${image.stage}`);
  const stageIds = timeline.filter(({ stage }) => stage === image.stage).map(({ id }) => id);
  return stageIds.length === 1 ? stageName : `${stageName} ${stageIds.indexOf(image.id) + 1}`;
}
