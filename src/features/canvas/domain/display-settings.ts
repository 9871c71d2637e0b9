/** `brightness` and `contrast` range from −1 to 1. */
export interface DisplaySettings {
  brightness: number;
  contrast: number;
  isInverted: boolean;
}

/** A uniform gray, 0 to 1, that is blended over the image. */
export interface BlendOverlay {
  mode: "difference" | "color-dodge" | "multiply" | "color-burn" | "screen";
  gray: number;
}

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = { brightness: 0, contrast: 0, isInverted: false };

const MAX_CONTRAST_GAIN = 4;
const MAX_LEVEL_SHIFT = 0.45;

/**
 * Returns the overlays that map a gray value to `(value − blackLevel) / (whiteLevel − blackLevel)`.
 * iOS has blend modes, but neither a contrast nor an invert filter.
 */
export function computeBlendOverlays({ brightness, contrast, isInverted }: DisplaySettings): BlendOverlay[] {
  const windowCenter = 0.5 - brightness * MAX_LEVEL_SHIFT;
  const windowWidth = MAX_CONTRAST_GAIN ** -contrast;
  const whiteLevel = windowCenter + windowWidth / 2;
  // The window's width once the first overlay has divided every value by `whiteLevel`.
  const scaledWidth = windowWidth / whiteLevel;

  const overlays: BlendOverlay[] = [];
  if (isInverted) overlays.push({ mode: "difference", gray: 1 });
  if (whiteLevel < 1) overlays.push({ mode: "color-dodge", gray: 1 - whiteLevel });
  if (whiteLevel > 1) overlays.push({ mode: "multiply", gray: 1 / whiteLevel });
  if (scaledWidth < 1) overlays.push({ mode: "color-burn", gray: scaledWidth });
  if (scaledWidth > 1) overlays.push({ mode: "screen", gray: 1 - 1 / scaledWidth });
  return overlays;
}
