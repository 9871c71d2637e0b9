import type { CaseContents } from "../../report/domain/case-contents";

/** Returns `contents` without the images in `imageIds` and the records that depend on them. */
export function omitImages(contents: CaseContents, imageIds: ReadonlySet<string>): CaseContents {
  const measurements = contents.measurements.filter(({ imageId }) => !imageIds.has(imageId));
  return {
    ...contents,
    images: contents.images.filter(({ id }) => !imageIds.has(id)),
    measurements,
    annotations: contents.annotations.filter(({ imageId }) => !imageIds.has(imageId)),
    plans: contents.plans.filter((plan) => measurements.some(({ id }) => id === plan.sourceMeasurementId)),
    followUps: contents.followUps.map((followUp) => ({
      ...followUp,
      imageIds: followUp.imageIds.filter((id) => !imageIds.has(id)),
    })),
  };
}
