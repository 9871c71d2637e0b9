import type { CanvasServices } from "../../../core/services/canvas-services";

export function createCanvasServices(): CanvasServices {
  return {};
}
