import type { FileStore } from "../../../src/core/services/file-store";
import type { CanvasServices } from "../../../src/core/services/canvas-services";

export function createCanvasStandIns(_fileStore: FileStore): CanvasServices {
  return {};
}
