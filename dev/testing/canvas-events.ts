import { act, fireEvent, screen } from "@testing-library/react-native";
import { PointerType, State, type PanGesture } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { Point } from "../../src/core/geometry/point";
import type { ImageSize } from "../../src/features/canvas/domain/scene";

const TOUCH_CALLBACKS = {
  down: { name: "onTouchesDown", eventType: 1 },
  move: { name: "onTouchesMove", eventType: 2 },
  up: { name: "onTouchesUp", eventType: 3 },
  cancel: { name: "onTouchesCancel", eventType: 4 },
} as const;

const UPRIGHT_STYLUS = { tiltX: 0, tiltY: 0, azimuthAngle: 0, altitudeAngle: Math.PI / 2, pressure: 1 };

/** Lays the canvas out at the size of `image`. Viewport points then equal image pixels until the view changes. */
export async function layOutCanvas({ widthPx, heightPx }: ImageSize): Promise<void> {
  const layout = { x: 0, y: 0, width: widthPx, height: heightPx };
  fireEvent(await screen.findByTestId("canvas-viewport"), "layout", { nativeEvent: { layout } });
  await screen.findByTestId("canvas-image");
}

/** `position` is in viewport points. The library's own helpers send state changes, but no touch events. */
export async function fireCanvasTouch(
  phase: keyof typeof TOUCH_CALLBACKS,
  { x, y }: Point,
  pointerType: PointerType = PointerType.TOUCH,
): Promise<void> {
  const position = { x, y, absoluteX: x, absoluteY: y };
  const touches = [{ id: 0, ...position }];
  const { handlerTag, config } = getByGestureTestId("canvas-gesture") as PanGesture;
  const { name, eventType } = TOUCH_CALLBACKS[phase];
  await act(async () => {
    config[name]?.({
      handlerTag,
      state: State.BEGAN,
      eventType,
      // Android sets the pointer type only after it has sent the first touch event.
      pointerType: phase === "down" ? PointerType.OTHER : pointerType,
      numberOfTouches: touches.length,
      allTouches: touches,
      changedTouches: touches,
    });
    if (phase === "down")
      config.onBegin?.({
        handlerTag,
        pointerType,
        numberOfPointers: 1,
        ...position,
        stylusData: UPRIGHT_STYLUS,
      });
  });
}

export async function tapCanvas(position: Point, pointerType?: PointerType): Promise<void> {
  await fireCanvasTouch("down", position, pointerType);
  await fireCanvasTouch("up", position, pointerType);
}

export async function dragOnCanvas(start: Point, end: Point): Promise<void> {
  await fireCanvasTouch("down", start);
  await fireCanvasTouch("move", end);
  await fireCanvasTouch("up", end);
}
