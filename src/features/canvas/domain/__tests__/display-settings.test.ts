import fc from "fast-check";
import {
  computeBlendOverlays,
  DEFAULT_DISPLAY_SETTINGS,
  type BlendOverlay,
  type DisplaySettings,
} from "../display-settings";

/** The separable blend modes of W3C Compositing and Blending. */
const BLEND_FUNCTIONS: Record<BlendOverlay["mode"], (backdrop: number, source: number) => number> = {
  difference: (backdrop, source) => Math.abs(backdrop - source),
  multiply: (backdrop, source) => backdrop * source,
  screen: (backdrop, source) => backdrop + source - backdrop * source,
  "color-dodge": (backdrop, source) => Math.min(1, backdrop / (1 - source)),
  "color-burn": (backdrop, source) => 1 - Math.min(1, (1 - backdrop) / source),
};

function renderGray(value: number, changes: Partial<DisplaySettings>): number {
  const overlays = computeBlendOverlays({ ...DEFAULT_DISPLAY_SETTINGS, ...changes });
  return overlays.reduce((backdrop, { mode, gray }) => BLEND_FUNCTIONS[mode](backdrop, gray), value);
}

test("the default settings add no overlay", () => {
  expect(computeBlendOverlays(DEFAULT_DISPLAY_SETTINGS)).toEqual([]);
});

test.each([
  [{ isInverted: true }, 0.4],
  [{ brightness: 0.5 }, 0.825],
  [{ brightness: -0.5 }, 0.375],
  [{ contrast: 0.5 }, 0.7],
  [{ contrast: -0.5 }, 0.55],
  [{ isInverted: true, brightness: 0.5 }, 0.625],
])("%j shows a gray of 0.6 as %d", (changes, expectedGray) => {
  expect(renderGray(0.6, changes)).toBeCloseTo(expectedGray, 6);
});

test("every setting yields overlay grays from 0 to 1", () => {
  const setting = fc.double({ min: -1, max: 1, noNaN: true });
  const property = fc.property(setting, setting, (brightness, contrast) => {
    const overlays = computeBlendOverlays({ brightness, contrast, isInverted: false });
    expect(overlays.filter(({ gray }) => gray < 0 || gray > 1)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
