import { expandRect } from "../../../core/geometry/rect";
import type { Annotation } from "../../annotation/domain/annotation";
import { buildAnnotationShapes } from "../../annotation/domain/build-annotation-shapes";
import type { Scene } from "../../canvas/domain/scene";
import type { CaseImage } from "../../images/domain/case-image";
import { buildLandmarkMarkers, buildMeasurementShapes } from "../../measurement/domain/measurement-shapes";
import type { Figure } from "./report";
import {
  getValueContext,
  listReportedMeasurements,
  type PresentedPlan,
  type ReportContext,
} from "./report-context";

/** Scaling and rotation blend neighboring pixels, which would otherwise carry hidden ones past a mask. */
const MASK_MARGIN_PX = 2;
/** On an image of this length, lines and labels have the size that they have on screen. */
const REFERENCE_LONG_EDGE_PX = 800;
/** The width that the longest label needs at an overlay scale of 1. */
const MAX_LABEL_WIDTH = 280;

function listImageAnnotations(image: CaseImage, { contents }: ReportContext): Annotation[] {
  return contents.annotations.filter(({ imageId }) => imageId === image.id);
}

export function listAnnotationTexts(image: CaseImage, context: ReportContext): string[] {
  return listImageAnnotations(image, context).flatMap(({ text }) => text || []);
}

/** The image without shapes. Every exported scene starts from this one, and so has its masks. */
export function buildMaskedScene(image: CaseImage, { isAnonymized }: ReportContext): Scene {
  return {
    image,
    masks: isAnonymized ? image.redactions.map((rect) => expandRect(rect, MASK_MARGIN_PX)) : [],
  };
}

export function buildAnnotatedScene(image: CaseImage, context: ReportContext): Scene {
  const valueContext = getValueContext(image, context);
  const measurements = listReportedMeasurements(image, context).filter(({ isHidden }) => !isHidden);
  const shapes = [
    ...measurements.flatMap((measurement) => buildMeasurementShapes(measurement, image, valueContext)),
    ...measurements.flatMap(buildLandmarkMarkers),
    ...listImageAnnotations(image, context).flatMap((annotation) => buildAnnotationShapes(annotation, image)),
  ];
  return { ...buildMaskedScene(image, context), shapes };
}

export function buildPlanScene(plan: PresentedPlan, view: "before" | "after", context: ReportContext): Scene {
  return { ...buildMaskedScene(plan.image, context), ...plan.scenes[view] };
}

/** Sizes `scene` as its stored image, with lines and labels in proportion. */
export function createFullSizeFigure(scene: Scene): Figure {
  const { widthPx: width, heightPx: height } = scene.image;
  const proportionalScale = Math.max(1, Math.max(width, height) / REFERENCE_LONG_EDGE_PX);
  const maxScale = Math.min(width, height) / MAX_LABEL_WIDTH;
  return { scene, width, height, overlayScale: Math.min(proportionalScale, maxScale) };
}
