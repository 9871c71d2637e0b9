import { createContext, useContext, type ReactElement } from "react";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import type { RotationFrameProps } from "./image-stack";
import { getPixelLength, getRotationSteps, transformStyles } from "./transform-styles";

export const LayerProgressContext = createContext<SharedValue<number> | undefined>(undefined);

export function AnimatedRotationFrame({ rotations, children }: RotationFrameProps): ReactElement {
  const progress = useContext(LayerProgressContext);
  const pixelLength = getPixelLength();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: getRotationSteps(rotations, progress?.get() ?? 1, pixelLength),
  }));
  return <Animated.View style={[transformStyles.frame, rotationStyle]}>{children}</Animated.View>;
}
