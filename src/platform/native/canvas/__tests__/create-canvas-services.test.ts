import { trigger } from "react-native-haptic-feedback";
import { createCanvasServices } from "../create-canvas-services";

jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));

test("a light impact uses the library's defaults, which respect the system's haptics setting", () => {
  createCanvasServices().haptics.playLightImpact();
  expect(jest.mocked(trigger).mock.calls).toEqual([["impactLight"]]);
});
