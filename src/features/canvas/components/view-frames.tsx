import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { SettledView, Viewport } from "../store/viewport";
import { getInverseViewSteps, getPixelLength, getViewSteps, transformStyles } from "./transform-styles";

/** Shows `children`, which use the image's layout, at the pan and zoom of the current frame. */
export const LiveFrame = memo(function LiveFrame(props: {
  viewport: Viewport;
  children: ReactNode;
}): ReactElement {
  const { liveTransform } = props.viewport;
  const pixelLength = getPixelLength();
  const liveStyle = useAnimatedStyle(() => ({ transform: getViewSteps(liveTransform.get(), pixelLength) }));
  return <Animated.View style={[transformStyles.frame, liveStyle]}>{props.children}</Animated.View>;
});

/**
 * Holds `children`, which are projected for `view`, inside a `LiveFrame`. The two transforms cancel at
 * rest; during a gesture their difference moves the children with the image. A new projection and its
 * inverse arrive in one commit, so nothing flickers when the gesture ends.
 */
export function ProjectedFrame({ view, children }: { view: SettledView; children: ReactNode }): ReactElement {
  const transform = getInverseViewSteps(view.transform, getPixelLength());
  return <View style={[transformStyles.frame, { ...view.bounds.viewport, transform }]}>{children}</View>;
}
