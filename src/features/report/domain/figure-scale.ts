import type { ReportFigure } from "./report";

/** 240 dpi. */
const MAX_SCALE = 2.5;
/** A phone holds all pictures of a report in memory while it prints, and Android allows that 30 seconds. */
export const MAX_GROUP_PIXEL_COUNT = 24e6;

function computeGroupScale(figures: readonly ReportFigure[]): number {
  const totalArea = figures.reduce((area, { width, height }) => area + width * height, 0);
  return Math.min(MAX_SCALE, Math.sqrt(MAX_GROUP_PIXEL_COUNT / totalArea));
}

/**
 * Returns a function that gives each of `figures` its pixels per CSS pixel. The gallery and the other
 * figures are limited separately, so that many images do not blur a theater page.
 */
export function createFigureScaler(figures: readonly ReportFigure[]): (figure: ReportFigure) => number {
  const galleryScale = computeGroupScale(figures.filter((figure) => figure.isGalleryImage));
  const otherScale = computeGroupScale(figures.filter((figure) => !figure.isGalleryImage));
  return (figure) => (figure.isGalleryImage ? galleryScale : otherScale);
}
