import { joinDetails } from "../../../core/i18n/join-details";
import type { CaseImage } from "../../images/domain/case-image";
import type { ReportFigure } from "../../report/domain/report";
import { findPresentedPlan, getImageName, type ReportContext } from "../../report/domain/report-context";
import {
  buildAnnotatedScene,
  buildPlanScene,
  createFullSizeFigure,
  listAnnotationTexts,
} from "../../report/domain/scenes";

export const EXPORT_FORMATS = ["png", "pdf", "zip"] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MIME_TYPES: Record<ExportFormat, string> = {
  png: "image/png",
  pdf: "application/pdf",
  zip: "application/zip",
};

export const REPORT_ENTRY_NAME = "report.pdf";

const FILE_NAME_STEMS: Record<ExportFormat, string> = { png: "image", pdf: "report", zip: "case" };

export type ExportRequest =
  | { format: "png"; context: ReportContext; picture: PictureOption }
  | { format: "pdf" | "zip"; context: ReportContext };

/** An image, or a plan's simulation, that can be exported as a PNG. */
export interface PictureOption {
  /** The id of the image or of the plan. */
  id: string;
  title: string;
  details: string;
  image: CaseImage;
  figure: ReportFigure;
}

/** Returns "osteaxis-report-2027-01-08.pdf". The name never depends on the case. */
export function getExportFileName({ format, context }: ExportRequest): string {
  return `osteaxis-${FILE_NAME_STEMS[format]}-${context.exportDate}.${format}`;
}

export function listPictureOptions(context: ReportContext): PictureOption[] {
  const { contents, i18n } = context;
  const imageSources = contents.images.map((image) => ({
    id: image.id,
    title: getImageName(image.id, context),
    details: i18n.t(`stages.${image.stage}`),
    image,
    scene: buildAnnotatedScene(image, context),
    userTexts: listAnnotationTexts(image, context),
  }));
  const planSources = contents.plans.flatMap((storedPlan, index) => {
    const plan = findPresentedPlan(storedPlan, context);
    if (plan === null) return [];
    return {
      id: storedPlan.id,
      title: i18n.t("export:planName", { number: index + 1 }),
      details: plan.description.title,
      image: plan.image,
      scene: buildPlanScene(plan, "after", context),
      userTexts: [],
    };
  });
  return [...imageSources, ...planSources].map(({ scene, userTexts, ...option }) => {
    const figure = createFullSizeFigure(scene);
    const caption = joinDetails([option.title, `${figure.width} × ${figure.height} px`]);
    return { ...option, figure: { ...figure, caption, userTexts } };
  });
}
