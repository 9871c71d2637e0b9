import type { Rect } from "../../../core/geometry/rect";
import type { CropResult, ImageFile } from "../../../core/services/image-services";
import type { CaseImage } from "./case-image";
import type { DicomScale } from "./image-calibration";
import { clipRedaction } from "./redaction";

/** Pixels that are not stored yet, with everything that is expressed in their coordinates. */
export interface EditedImage {
  file: ImageFile;
  scale: DicomScale | null;
  redactions: Rect[];
}

/** `rotatedFile` is the image after a clockwise quarter turn. */
export function applyRotation({ file, scale, redactions }: EditedImage, rotatedFile: ImageFile): EditedImage {
  return {
    file: rotatedFile,
    scale,
    redactions: redactions.map(({ x, y, width, height }) => ({
      x: file.heightPx - y - height,
      y: x,
      width: height,
      height: width,
    })),
  };
}

export function applyCrop({ scale, redactions }: EditedImage, { image, cropRect }: CropResult): EditedImage {
  const factor = Math.max(image.widthPx, image.heightPx) / Math.max(cropRect.width, cropRect.height);
  const convertRect = ({ x, y, width, height }: Rect): Rect => ({
    x: (x - cropRect.x) * factor,
    y: (y - cropRect.y) * factor,
    width: width * factor,
    height: height * factor,
  });
  return {
    file: image,
    scale: scale && { ...scale, pxPerMm: scale.pxPerMm * factor },
    redactions: redactions.flatMap((redaction) => clipRedaction(convertRect(redaction), image) ?? []),
  };
}

/** Detector spacing is magnified, so it is only kept for Calibration to offer. */
export function getScaleFields(
  scale: DicomScale | null,
): Pick<CaseImage, "pxPerMm" | "calibration" | "detectorPxPerMm"> {
  if (scale === null || scale.source === "dicomDetector") {
    return { pxPerMm: null, calibration: null, detectorPxPerMm: scale?.pxPerMm ?? null };
  }
  return { pxPerMm: scale.pxPerMm, calibration: { source: scale.source }, detectorPxPerMm: null };
}
