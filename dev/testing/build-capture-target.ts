import type { Size } from "../../src/core/geometry/rect";
import type { CaptureTarget } from "../../src/core/services/export-services";

export function buildCaptureTarget(size: Size): CaptureTarget {
  return { path: "exports/image.png", size, format: "png", quality: 1 };
}
