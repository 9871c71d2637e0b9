import { PixelRatio, StyleSheet, type ViewStyle } from "react-native";
import type { Rect } from "../../../core/geometry/rect";
import type { Rotation } from "../domain/scene";
import type { ViewTransform } from "../domain/view-transform";

export type TransformStep =
  | { translateX: number }
  | { translateY: number }
  | { scaleX: number }
  | { scaleY: number }
  | { rotate: string };

/**
 * Returns the layout length of one image pixel. iOS decodes an image at its layout size and never
 * again, so the image is laid out at one device pixel per image pixel, and zoomed by a transform.
 */
export function getPixelLength(): number {
  return 1 / PixelRatio.get();
}

/** `scale` also scales the z axis, and an iOS capture supports only two-dimensional transforms. */
export function getScaleSteps(factor: number): TransformStep[] {
  "worklet";
  return [{ scaleX: factor }, { scaleY: factor }];
}

/** Maps the image's layout to the viewport. */
export function getViewSteps({ scale, x, y }: ViewTransform, pixelLength: number): TransformStep[] {
  "worklet";
  return [{ translateX: x }, { translateY: y }, ...getScaleSteps(scale / pixelLength)];
}

export function getInverseViewSteps({ scale, x, y }: ViewTransform, pixelLength: number): TransformStep[] {
  return [...getScaleSteps(pixelLength / scale), { translateX: -x }, { translateY: -y }];
}

/** A fixed-point number, because the native parsers do not all accept an exponent. */
export function getRotateStep(angleDeg: number): TransformStep {
  "worklet";
  return { rotate: `${angleDeg.toFixed(5)}deg` };
}

export function getRotationSteps(
  rotations: readonly Rotation[],
  progress: number,
  pixelLength: number,
): TransformStep[] {
  "worklet";
  // A transform list applies from its last step to its first.
  return [...rotations]
    .reverse()
    .flatMap(({ center, angleDeg }) => [
      { translateX: center.x * pixelLength },
      { translateY: center.y * pixelLength },
      getRotateStep(angleDeg * progress),
      { translateX: -center.x * pixelLength },
      { translateY: -center.y * pixelLength },
    ]);
}

/** Positions by a transform, which needs no layout pass and is not rounded to device pixels. */
export function getRectStyle({ x, y, width, height }: Rect, unitLength = 1): ViewStyle {
  return {
    width: width * unitLength,
    height: height * unitLength,
    transform: [{ translateX: x * unitLength }, { translateY: y * unitLength }],
  };
}

export const transformStyles = StyleSheet.create({
  /** A coordinate system with its origin at the parent's top-left corner. Its children overflow it. */
  frame: {
    position: "absolute",
    left: 0,
    top: 0,
    width: "100%",
    height: "100%",
    transformOrigin: "left top",
  },
  positioned: { position: "absolute", left: 0, top: 0 },
});
