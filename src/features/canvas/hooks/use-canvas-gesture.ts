import { useLayoutEffect, useMemo } from "react";
import { PointerType, usePanGesture, type GestureTouchEvent } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type {
  CanvasEvent,
  Pointer,
  PointerContext,
  PointerInput,
  PointerKind,
} from "../domain/pointer-events";
import { reducePointerInput, type PointerState } from "../domain/pointer-machine";
import { recordStylusContact } from "../store/stylus-store";
import type { Viewport } from "../store/viewport";

export type GestureOptions = Omit<PointerContext, "transform">;

const HOLD_DELAY_MS = 350;

function getPointerKind(pointerType: PointerType): PointerKind {
  "worklet";
  if (pointerType === PointerType.STYLUS) return "stylus";
  return pointerType === PointerType.MOUSE ? "mouse" : "finger";
}

function listPointers({ allTouches }: GestureTouchEvent): Pointer[] {
  "worklet";
  return allTouches.map(({ id, x, y }) => ({ id, x, y }));
}

/**
 * Feeds the touches of one pan recognizer to the pointer machine on the UI thread.
 * `onEvent` runs on the React thread and must keep its identity.
 */
export function useCanvasGesture(
  { liveTransform, isTouched, isMovedByUser }: Viewport,
  options: GestureOptions,
  onEvent: (event: CanvasEvent) => void,
): ReturnType<typeof usePanGesture> {
  const sharedOptions = useSharedValue(options);
  const pointerState = useSharedValue<PointerState>({ mode: "idle" });
  const sequenceCount = useSharedValue(0);

  useLayoutEffect(() => sharedOptions.set(options), [sharedOptions, options]);

  const config = useMemo(() => {
    function dispatchInput(input: PointerInput): void {
      "worklet";
      const context = { ...sharedOptions.get(), transform: liveTransform.get() };
      const { state, event, transform } = reducePointerInput(pointerState.get(), input, context);
      pointerState.set(state);
      isTouched.set(state.mode !== "idle");
      if (transform) {
        isMovedByUser.set(true);
        liveTransform.set(transform);
      }
      if (event) scheduleOnRN(onEvent, event);
    }

    function startSequence(event: GestureTouchEvent): void {
      "worklet";
      dispatchInput({ kind: "start", pointers: listPointers(event), pointerKind: "finger" });

      const sequenceNumber = sequenceCount.get() + 1;
      sequenceCount.set(sequenceNumber);
      setTimeout(() => {
        if (sequenceCount.get() === sequenceNumber) dispatchInput({ kind: "hold" });
      }, HOLD_DELAY_MS);
    }

    return {
      testID: "canvas-gesture",
      onTouchesDown: (event: GestureTouchEvent) => {
        "worklet";
        if (event.allTouches.length === event.changedTouches.length) startSequence(event);
        else dispatchInput({ kind: "update", pointers: listPointers(event) });
      },
      // Follows the first `onTouchesDown`, whose pointer type is still the previous gesture's on Android.
      onBegin: (event: { pointerType: PointerType }) => {
        "worklet";
        const state = pointerState.get();
        const pointerKind = getPointerKind(event.pointerType);
        if (pointerKind === "stylus") scheduleOnRN(recordStylusContact);
        if (state.mode === "pressed") dispatchInput({ kind: "start", pointers: [state.start], pointerKind });
      },
      onTouchesMove: (event: GestureTouchEvent) => {
        "worklet";
        dispatchInput({ kind: "update", pointers: listPointers(event) });
      },
      onTouchesUp: (event: GestureTouchEvent) => {
        "worklet";
        const releasedIds = event.changedTouches.map(({ id }) => id);
        const pointers = listPointers(event).filter(({ id }) => !releasedIds.includes(id));
        dispatchInput({ kind: "update", pointers });
      },
      onTouchesCancel: () => {
        "worklet";
        dispatchInput({ kind: "cancel" });
      },
    };
  }, [sharedOptions, pointerState, sequenceCount, liveTransform, isTouched, isMovedByUser, onEvent]);

  return usePanGesture(config);
}
