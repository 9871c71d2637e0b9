import { Easing, makeMutable, ReduceMotion, withTiming, type SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand";
import { shallow } from "zustand/shallow";
import type { Point } from "../../../core/geometry/point";
import type { Rect } from "../../../core/geometry/rect";
import { durationsMs } from "../../../theme/tokens";
import { getImageRect } from "../domain/scene";
import {
  centerRegion,
  clampScale,
  computeFitScale,
  convertToImage,
  moveView,
  type ViewBounds,
  type ViewTransform,
} from "../domain/view-transform";

export interface SettledView {
  bounds: ViewBounds;
  transform: ViewTransform;
}

/** The pan and zoom of a canvas. Two canvases of equal size that show equally large images can share one. */
export interface Viewport {
  fitImage: () => void;
  /** `region` is in image pixels. A call before the first layout sets the initial view. */
  focusRegion: (region: Rect) => void;
  /** `screenPosition` is in viewport points. */
  zoomAt: (screenPosition: Point, zoomFactor: number) => void;
  /** Changes on every frame of a gesture or an animation, without a React render. */
  liveTransform: SharedValue<ViewTransform>;
  isTouched: SharedValue<boolean>;
  /** Whether a pan, a pinch or the wheel made the last change to `liveTransform`. */
  isMovedByUser: SharedValue<boolean>;
  /** The view for which shapes are projected; null before the first layout. */
  settledView: StoreApi<SettledView | null>;
  setBounds: (bounds: ViewBounds) => void;
  /** Records the transform at which the user's pan or zoom ended. */
  endNavigation: (transform: ViewTransform) => void;
}

/** What the view is asked to show. It is applied again when the viewport's size changes. */
type ViewTarget = (bounds: ViewBounds) => ViewTransform;

const ANIMATION = {
  duration: durationsMs.long,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};
const WHEEL_SETTLE_DELAY_MS = 90;
/** In points. Prompts that differ by a line or two must not move the image between two taps. */
const MAX_UNUSED_HEIGHT = 48;

function fitRegion(region: Rect, bounds: ViewBounds): ViewTransform {
  return centerRegion(region, clampScale(computeFitScale(region, bounds.viewport), bounds), bounds.viewport);
}

function fitWholeImage(bounds: ViewBounds): ViewTransform {
  return fitRegion(getImageRect(bounds.image), bounds);
}

function isSlightlyTaller(bounds: ViewBounds, reference: ViewBounds): boolean {
  const extraHeight = bounds.viewport.height - reference.viewport.height;
  return (
    shallow(bounds.image, reference.image) &&
    bounds.viewport.width === reference.viewport.width &&
    extraHeight >= 0 &&
    extraHeight <= MAX_UNUSED_HEIGHT
  );
}

/** Keeps the image still when only the height changes, and keeps its center otherwise. */
function resizeView({ bounds, transform }: SettledView, nextBounds: ViewBounds): ViewTransform {
  const { width, height } = bounds.viewport;
  if (width === nextBounds.viewport.width) return transform;
  const center = convertToImage({ x: width / 2, y: height / 2 }, transform);
  return centerRegion({ ...center, width: 0, height: 0 }, transform.scale, nextBounds.viewport);
}

export function createViewport(): Viewport {
  const liveTransform = makeMutable<ViewTransform>({ scale: 1, x: 0, y: 0 });
  const isTouched = makeMutable(false);
  const isMovedByUser = makeMutable(false);
  const settledView = createStore<SettledView | null>(() => null);
  let target: ViewTarget | null = fitWholeImage;
  let targetBounds: ViewBounds | null = null;
  let wheelTransform: ViewTransform | null = null;
  let wheelTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function settleView(view: SettledView): void {
    clearTimeout(wheelTimeoutId);
    wheelTransform = null;
    settledView.setState(view, true);
  }

  function showView(view: SettledView, isAnimated: boolean): void {
    isMovedByUser.set(false);
    liveTransform.set(isAnimated ? withTiming(view.transform, ANIMATION) : view.transform);
    settleView(view);
  }

  function showTarget(viewTarget: ViewTarget, bounds: ViewBounds, isAnimated: boolean): void {
    targetBounds = bounds;
    showView({ bounds, transform: viewTarget(bounds) }, isAnimated);
  }

  function setTarget(nextTarget: ViewTarget): void {
    target = nextTarget;
    const bounds = settledView.getState()?.bounds;
    if (bounds) showTarget(nextTarget, bounds, true);
  }

  function endNavigation(transform: ViewTransform): void {
    target = null;
    targetBounds = null;
    const bounds = settledView.getState()?.bounds;
    if (bounds) settleView({ bounds, transform });
  }

  function setBounds(bounds: ViewBounds): void {
    const view = settledView.getState();
    const isTargetInView = targetBounds !== null && isSlightlyTaller(bounds, targetBounds);
    if (view && (isTouched.get() || isTargetInView)) settleView({ bounds, transform: view.transform });
    else if (target) showTarget(target, bounds, view !== null);
    else if (view) showView({ bounds, transform: resizeView(view, bounds) }, false);
  }

  function zoomAt(screenPosition: Point, zoomFactor: number): void {
    const view = settledView.getState();
    if (!view) return;
    const previous = wheelTransform ?? view.transform;
    const transform = moveView(previous, screenPosition, screenPosition, zoomFactor, view.bounds);
    wheelTransform = transform;
    isMovedByUser.set(true);
    liveTransform.set(transform);
    clearTimeout(wheelTimeoutId);
    wheelTimeoutId = setTimeout(() => endNavigation(transform), WHEEL_SETTLE_DELAY_MS);
  }

  return {
    fitImage: () => setTarget(fitWholeImage),
    focusRegion: (region) => setTarget((bounds) => fitRegion(region, bounds)),
    zoomAt,
    liveTransform,
    isTouched,
    isMovedByUser,
    settledView,
    setBounds,
    endNavigation,
  };
}
