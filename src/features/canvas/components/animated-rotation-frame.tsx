import { createContext, useContext, useLayoutEffect, type ReactElement } from "react";
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from "react-native-reanimated";
import type { RotationFrameProps } from "./image-stack";
import { getPixelLength, getRotationSteps, transformStyles } from "./transform-styles";

export const LayerProgressContext = createContext<SharedValue<number> | undefined>(undefined);

export function AnimatedRotationFrame({ rotations, children }: RotationFrameProps): ReactElement {
  const progress = useContext(LayerProgressContext);
  const pixelLength = getPixelLength();
  // A worklet that captured `rotations` would be serialized and restarted on every move of a drag.
  const sharedRotations = useSharedValue(rotations);
  useLayoutEffect(() => sharedRotations.set(rotations), [sharedRotations, rotations]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: getRotationSteps(sharedRotations.get(), progress?.get() ?? 1, pixelLength),
  }));
  return <Animated.View style={[transformStyles.frame, rotationStyle]}>{children}</Animated.View>;
}
