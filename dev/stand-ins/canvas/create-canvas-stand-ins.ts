import type { CanvasServices } from "../../../src/core/services/canvas-services";
import type { FileStore } from "../../../src/core/services/file-store";

export function createCanvasStandIns(_fileStore: FileStore): CanvasServices {
  return { haptics: { playLightImpact: () => undefined }, CanvasInput: ({ children }) => children };
}
