import type { i18n as I18n } from "i18next";
import type { Formatter } from "../../../core/i18n/formatter";
import { joinDetails } from "../../../core/i18n/join-details";
import type { CaseImage } from "../../images/domain/case-image";
import { createValueContext, type ValueContext } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "../../osteotomy/domain/osteotomy-plan";
import { presentPlan, type PlanPresentation } from "../../osteotomy/domain/plan-presentation";
import { anonymizeCase } from "./anonymize-case";
import type { CaseContents } from "./case-contents";

interface ReportSettings {
  i18n: I18n;
  formatter: Formatter;
  isAnonymized: boolean;
  /** `YYYY-MM-DD`. */
  exportDate: string;
}

/** The source of every output. */
export interface ReportContext extends ReportSettings {
  /** What leaves the device: an anonymized copy when `isAnonymized` is set. */
  contents: CaseContents;
  /** The stored age. It selects reference ranges, so that a child is not judged as an adult, and is never printed. */
  rangeAge: number | null;
}

export interface PresentedPlan extends PlanPresentation {
  image: CaseImage;
  measurement: Measurement;
}

export function createReportContext(storedContents: CaseContents, settings: ReportSettings): ReportContext {
  return {
    ...settings,
    contents: settings.isAnonymized ? anonymizeCase(storedContents) : storedContents,
    rangeAge: storedContents.caseRecord.age,
  };
}

/** Returns the measurements of `image` without practice attempts. */
export function listReportedMeasurements(image: CaseImage, { contents }: ReportContext): Measurement[] {
  return contents.measurements.filter(({ imageId, role }) => imageId === image.id && role !== "practice");
}

export function getValueContext(image: CaseImage, context: ReportContext): ValueContext {
  const measurements = listReportedMeasurements(image, context);
  return createValueContext({ ...context, image, age: context.rangeAge, measurements });
}

/** Returns "Image 2". The number is also that of the image's ZIP entries. */
export function getImageName(imageId: string, { contents, i18n }: ReportContext): string {
  return i18n.t("report:imageName", { number: contents.images.findIndex(({ id }) => id === imageId) + 1 });
}

/** Returns "Image 2 · Pre-op · 4 Jan 2027". */
export function getImageTitle(image: CaseImage, context: ReportContext): string {
  return joinDetails([
    getImageName(image.id, context),
    context.i18n.t(`stages.${image.stage}`),
    image.takenAt && context.formatter.formatDate(image.takenAt),
  ]);
}

/** Returns null when the planner rejects the stored plan. */
export function findPresentedPlan(plan: OsteotomyPlan, context: ReportContext): PresentedPlan | null {
  const { contents, i18n, formatter, rangeAge } = context;
  const measurement = contents.measurements.find(({ id }) => id === plan.sourceMeasurementId);
  const image = contents.images.find(({ id }) => id === measurement?.imageId);
  if (!measurement || !image) return null;
  const presentation = presentPlan({ plan, measurement, image, age: rangeAge }, i18n, formatter);
  return presentation && { ...presentation, image, measurement };
}
