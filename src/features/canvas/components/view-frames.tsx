import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { overlayColors } from "../../../theme/tokens";
import type { SettledView, Viewport } from "../store/viewport";
import { memoizeContainer } from "./memoize-container";
import { getInverseViewSteps, getPixelLength, getViewSteps, transformStyles } from "./transform-styles";

type FrameProps<Props> = Props & { children: ReactNode };

export const ViewportFrame = memoizeContainer(function ViewportFrame({
  onLayout,
  children,
}: FrameProps<{ onLayout: (event: LayoutChangeEvent) => void }>): ReactElement {
  return (
    <View testID="canvas-viewport" onLayout={onLayout} style={styles.viewport}>
      {children}
    </View>
  );
});

/** Shows `children`, which use the image's layout, at the pan and zoom of the current frame. */
export const LiveFrame = memoizeContainer(function LiveFrame({
  viewport: { liveTransform },
  children,
}: FrameProps<{ viewport: Viewport }>): ReactElement {
  const pixelLength = getPixelLength();
  const liveStyle = useAnimatedStyle(() => ({ transform: getViewSteps(liveTransform.get(), pixelLength) }));
  return <Animated.View style={[transformStyles.frame, styles.live, liveStyle]}>{children}</Animated.View>;
});

/**
 * Holds `children`, which are projected for `view`, inside a `LiveFrame`. The two transforms cancel at
 * rest; during a gesture their difference moves the children with the image. A new projection and its
 * inverse arrive in one commit, so nothing flickers when the gesture ends.
 */
export const ProjectedFrame = memoizeContainer(function ProjectedFrame({
  view,
  children,
}: FrameProps<{ view: SettledView }>): ReactElement {
  const transform = getInverseViewSteps(view.transform, getPixelLength());
  return <View style={[transformStyles.frame, { ...view.bounds.viewport, transform }]}>{children}</View>;
});

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden", backgroundColor: overlayColors.canvas },
  live: { pointerEvents: "none" },
});
