import type { CanvasServices } from "../../../core/services/canvas-services";
import { DesktopCanvasInput } from "./desktop-canvas-input";

export function createCanvasServices(): CanvasServices {
  // A desktop has no haptic actuator.
  return { haptics: { playLightImpact: () => undefined }, CanvasInput: DesktopCanvasInput };
}
