import type { DataSet } from "dicom-parser";
import { fitSizeWithin } from "../../../../core/geometry/fit-size";
import type { Size } from "../../../../core/geometry/rect";
import { MAX_IMAGE_SIZE } from "../case-image";
import type { DicomScale } from "../image-calibration";
import { TAGS } from "./dicom-tags";

/** The size of one pixel in mm. */
interface PixelSpacing extends Size {
  source: DicomScale["source"];
}

// Devices write a factor of 1 when they know none, and a larger ratio than 1.5 indicates resampling.
const MIN_MAGNIFICATION = 1.005;
const MAX_MAGNIFICATION = 1.5;

/** DICOM lists the vertical value first. Returns null unless both values are positive. */
function readPixelSize(dataSet: DataSet, tag: string): Size | null {
  const [height = 0, width = 0] = (dataSet.string(tag) ?? "").split("\\").map(Number);
  return [width, height].every((value) => Number.isFinite(value) && value > 0) ? { width, height } : null;
}

function isPlausibleMagnification(factor: number): boolean {
  return factor >= MIN_MAGNIFICATION && factor <= MAX_MAGNIFICATION;
}

function readPixelSpacing(dataSet: DataSet): PixelSpacing | null {
  const spacing = readPixelSize(dataSet, TAGS.pixelSpacing);
  const detectorSpacing =
    readPixelSize(dataSet, TAGS.imagerPixelSpacing) ??
    readPixelSize(dataSet, TAGS.nominalScannedPixelSpacing);
  const calibrationType = dataSet.string(TAGS.pixelSpacingCalibrationType);
  if (spacing && calibrationType === "FIDUCIAL") return { ...spacing, source: "dicomCalibrated" };
  if (spacing && calibrationType === "GEOMETRY") return { ...spacing, source: "dicomEstimated" };
  if (detectorSpacing === null) return spacing && { ...spacing, source: "dicomDetector" };

  // The standard requires the two spacings to be equal unless Pixel Spacing has been corrected.
  const spacingRatio = spacing ? detectorSpacing.width / spacing.width : 1;
  if (spacing && Math.max(spacingRatio, 1 / spacingRatio) >= MIN_MAGNIFICATION) {
    return {
      ...spacing,
      source: isPlausibleMagnification(spacingRatio) ? "dicomEstimated" : "dicomDetector",
    };
  }

  const factor = Number(dataSet.string(TAGS.estimatedMagnificationFactor));
  if (!isPlausibleMagnification(factor)) return { ...detectorSpacing, source: "dicomDetector" };
  return {
    width: detectorSpacing.width / factor,
    height: detectorSpacing.height / factor,
    source: "dicomEstimated",
  };
}

/** Returns the stored size, at which pixels are square, and the scale at that size. */
export function computeStoredGeometry(
  dataSet: DataSet,
  frameSize: Size,
): { size: Size; scale: DicomScale | null } {
  const spacing = readPixelSpacing(dataSet);
  const pixelSize = spacing ?? readPixelSize(dataSet, TAGS.pixelAspectRatio) ?? { width: 1, height: 1 };
  const physicalWidth = frameSize.width * pixelSize.width;
  const physicalHeight = frameSize.height * pixelSize.height;
  const finerSpacing = Math.min(pixelSize.width, pixelSize.height);
  const size = fitSizeWithin(
    { width: physicalWidth / finerSpacing, height: physicalHeight / finerSpacing },
    MAX_IMAGE_SIZE,
  );
  // Rounding to whole pixels affects the longer edge least.
  const pxPerMm = Math.max(size.width, size.height) / Math.max(physicalWidth, physicalHeight);
  return { size, scale: spacing && { pxPerMm, source: spacing.source } };
}
