import type { KeyCommand } from "../../../core/services/canvas-services";

type KeyPress = Pick<KeyboardEvent, "key" | "ctrlKey" | "metaKey" | "shiftKey" | "altKey">;
type WheelStep = Pick<WheelEvent, "deltaY" | "deltaMode" | "ctrlKey">;

const UNMODIFIED_KEYS: Partial<Record<string, KeyCommand>> = {
  Escape: "cancel",
  Delete: "delete",
  Backspace: "delete",
  ArrowLeft: "left",
  ArrowUp: "up",
  ArrowDown: "down",
  ArrowRight: "right",
};

const PIXEL_DELTA_MODE = 0;
const PIXELS_PER_LINE = 33;
const WHEEL_ZOOM_RATE = 0.002;
const PINCH_ZOOM_RATE = 0.01;
const MAX_ZOOM_EXPONENT = 0.5;

export function getKeyCommand({ key, ctrlKey, metaKey, shiftKey, altKey }: KeyPress): KeyCommand | undefined {
  if (altKey) return undefined;
  if (!ctrlKey && !metaKey) return UNMODIFIED_KEYS[key];
  if (key.toLowerCase() === "z") return shiftKey ? "redo" : "undo";
  return ctrlKey && key.toLowerCase() === "y" ? "redo" : undefined;
}

/** Browsers report a trackpad pinch as a wheel event with `ctrlKey` and a small delta. */
export function getZoomFactor({ deltaY, deltaMode, ctrlKey }: WheelStep): number {
  const deltaPixels = deltaMode === PIXEL_DELTA_MODE ? deltaY : deltaY * PIXELS_PER_LINE;
  const exponent = -deltaPixels * (ctrlKey ? PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE);
  return Math.exp(Math.min(Math.max(exponent, -MAX_ZOOM_EXPONENT), MAX_ZOOM_EXPONENT));
}
