import type { Size } from "../../../core/geometry/rect";
import { getImageRect } from "../../canvas/domain/scene";
import { computeFitScale } from "../../canvas/domain/view-transform";
import type { CaseImage } from "../../images/domain/case-image";
import type { Measurement } from "../../measurement/domain/measurement";
import { getValueDefinition } from "../../measurement/domain/tool-registry";
import type { ComparisonContext } from "./comparison-source";
import {
  formatChange,
  isComparable,
  listImageValues,
  listScaleWarnings,
  type ComparisonRow,
  type ImageValue,
} from "./image-values";

export type ImagePair = readonly [CaseImage, CaseImage];
export type PaneIndex = 0 | 1;
type ValuePair = readonly [ImageValue, ImageValue];

export interface ValueChange extends ComparisonRow {
  values: ValuePair;
}

export interface ImageComparison {
  changes: ValueChange[];
  /** Why shared values are absent from `changes`, and the warnings about the scale of its lengths. */
  notes: string[];
}

function pairValues(firstValues: readonly ImageValue[], secondValues: readonly ImageValue[]): ValuePair[] {
  return firstValues.flatMap((first) =>
    secondValues
      .filter(({ seriesId }) => seriesId === first.seriesId)
      .map((second) => [first, second] as const),
  );
}

/** Returns the change from the first image to the second in each value that both have. */
export function compareImages(
  images: ImagePair,
  measurements: readonly Measurement[],
  context: ComparisonContext,
): ImageComparison {
  const { t } = context.i18n;
  const pairs = pairValues(
    listImageValues(images[0], measurements, context),
    listImageValues(images[1], measurements, context),
  );
  const changes = pairs
    .filter((values) => values.every(isComparable))
    .map((values) => ({ values, difference: formatChange(...values, context) }));
  const hasLength = changes.some(({ values }) => getValueDefinition(values[0].key).unit === "mm");
  const notes = [
    pairs.flat().some((value) => value.isUncalibrated) ? t("comparison:images.uncalibratedNote") : null,
    pairs.flat().some((value) => value.isAmbiguous) ? t("comparison:images.ambiguousNote") : null,
    ...(hasLength ? listScaleWarnings(images, context) : []),
  ];
  return { changes, notes: notes.filter((note) => note !== null) };
}

/**
 * Returns the oldest image that shares a value with a later one, and the newest of those.
 * Without a shared value, returns both ends of `timeline`. Returns null for fewer than two images.
 */
export function findDefaultPair(
  timeline: readonly CaseImage[],
  measurements: readonly Measurement[],
  context: ComparisonContext,
): ImagePair | null {
  const values = timeline.flatMap((image) => listImageValues(image, measurements, context));
  const newestImages = new Map(values.map(({ seriesId, image }) => [seriesId, image]));
  for (const { seriesId, image } of values) {
    const newestImage = newestImages.get(seriesId);
    if (newestImage && newestImage !== image) return [image, newestImage];
  }
  const [firstImage, ...laterImages] = timeline;
  const lastImage = laterImages.at(-1);
  return firstImage && lastImage ? [firstImage, lastImage] : null;
}

/** Puts `image` at `paneIndex`. If the other pane shows it, the panes exchange their images. */
export function replacePaneImage(
  [first, second]: ImagePair,
  paneIndex: PaneIndex,
  image: CaseImage,
): ImagePair {
  if (paneIndex === 0) return [image, image.id === second.id ? first : second];
  return [image.id === first.id ? second : first, image];
}

function computeShownArea(images: ImagePair, viewport: Size): number {
  return images
    .map(getImageRect)
    .reduce((area, rect) => area + rect.width * rect.height * computeFitScale(rect, viewport) ** 2, 0);
}

/** Returns the arrangement that shows the images larger. Each pane has a title of `titleHeight`. */
export function choosePaneDirection(
  images: ImagePair,
  { width, height }: Size,
  titleHeight: number,
): "row" | "column" {
  const rowArea = computeShownArea(images, { width: width / 2, height: Math.max(0, height - titleHeight) });
  const columnArea = computeShownArea(images, { width, height: Math.max(0, height / 2 - titleHeight) });
  return columnArea > rowArea ? "column" : "row";
}
