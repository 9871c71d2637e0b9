import type { CaptureTarget, ViewCapture } from "../../../core/services/export-services";
import type { Scene } from "../../canvas/domain/scene";

/** Beyond this share of hidden area, the rest of a radiograph may be its black background. */
const MOSTLY_MASKED_FRACTION = 0.5;

async function isBlankExpected(viewCapture: ViewCapture, { image, masks = [] }: Scene): Promise<boolean> {
  const maskedArea = masks.reduce((area, mask) => area + mask.width * mask.height, 0);
  if (maskedArea >= MOSTLY_MASKED_FRACTION * image.widthPx * image.heightPx) return true;
  return (await viewCapture.inspectImage(image.filePath)).isBlank;
}

/**
 * Rejects when the capture has the wrong size or is blank, which the platforms do not report.
 * `scene` is undefined for a chart.
 */
export async function verifyCapture(
  viewCapture: ViewCapture,
  scene: Scene | undefined,
  { path, size }: CaptureTarget,
): Promise<void> {
  const { width, height, isBlank } = await viewCapture.inspectImage(path);
  if (width !== size.width || height !== size.height) {
    throw new Error(`Capture size must be ${size.width}x${size.height}, received ${width}x${height}`);
  }
  if (isBlank && !(scene && (await isBlankExpected(viewCapture, scene))))
    throw new Error(`Capture is blank: path=${path}`);
}
