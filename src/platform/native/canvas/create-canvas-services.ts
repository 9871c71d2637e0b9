import { trigger } from "react-native-haptic-feedback";
import type { CanvasServices } from "../../../core/services/canvas-services";

export function createCanvasServices(): CanvasServices {
  return {
    haptics: { playLightImpact: () => trigger("impactLight") },
    // React Native reports no wheel or key events outside text fields.
    CanvasInput: ({ children }) => children,
  };
}
