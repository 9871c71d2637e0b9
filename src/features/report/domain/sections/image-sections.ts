import type { CaseImage } from "../../../images/domain/case-image";
import { FIGURE_GAP, PAGE_CONTENT_WIDTH, type ReportBlock, type ReportSection } from "../report";
import { getImageTitle, type ReportContext } from "../report-context";
import { buildAnnotatedScene, listAnnotationTexts } from "../scenes";

const COLUMN_COUNT = 2;
const FIGURE_WIDTH = (PAGE_CONTENT_WIDTH - FIGURE_GAP) / COLUMN_COUNT;
const OVERLAY_SCALE = 0.75;
const MIN_HEIGHT = 160;
/** A page fits this row and a row of long films. */
const MAX_HEIGHT = 370;
/** A long-leg or whole-spine film is unreadable at `MAX_HEIGHT`. */
const LONG_FILM_HEIGHT = 570;
const LONG_FILM_ASPECT_RATIO = 2;

function computeFigureHeight({ widthPx, heightPx }: CaseImage): number {
  if (heightPx / widthPx >= LONG_FILM_ASPECT_RATIO) return LONG_FILM_HEIGHT;
  const fullHeight = (FIGURE_WIDTH * heightPx) / widthPx;
  return Math.round(Math.min(Math.max(fullHeight, MIN_HEIGHT), MAX_HEIGHT));
}

function buildImageRow(images: readonly CaseImage[], context: ReportContext): ReportBlock {
  const figures = images.map((image) => ({
    scene: buildAnnotatedScene(image, context),
    width: FIGURE_WIDTH,
    height: computeFigureHeight(image),
    overlayScale: OVERLAY_SCALE,
    caption: getImageTitle(image, context),
    userTexts: [...(image.caption ? [image.caption] : []), ...listAnnotationTexts(image, context)],
    previewPath: image.thumbPath,
    isGalleryImage: true,
  }));
  return { kind: "figures", figures };
}

export function buildImageSections(context: ReportContext): ReportSection[] {
  const { images } = context.contents;
  if (images.length === 0) return [];
  const blocks: ReportBlock[] = [{ kind: "heading", text: context.i18n.t("report:images") }];
  for (let index = 0; index < images.length; index += COLUMN_COUNT) {
    blocks.push(buildImageRow(images.slice(index, index + COLUMN_COUNT), context));
  }
  return [{ blocks }];
}
