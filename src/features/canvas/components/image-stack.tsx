import { memo, type ComponentType, type ReactElement, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import type { Point } from "../../../core/geometry/point";
import { expandRect, getBoundingRect, type Rect } from "../../../core/geometry/rect";
import { overlayColors } from "../../../theme/tokens";
import { computeClipFrames, type ClipFrame } from "../domain/clip-frames";
import { computeBlendOverlays, type DisplaySettings } from "../domain/display-settings";
import { getImageRect, type ImageLayer, type ImageSize, type Rotation } from "../domain/scene";
import {
  getPixelLength,
  getRectStyle,
  getRotateStep,
  getRotationSteps,
  transformStyles,
  type TransformStep,
} from "./transform-styles";

export interface RotationFrameProps {
  rotations: readonly Rotation[];
  children: ReactNode;
}

interface ImageSource extends ImageSize {
  uri: string;
  masks?: readonly Rect[];
}

interface ImageEvents {
  /** Receives −1 for the base image, and the layer's index for a copy. */
  onLoad?: (layerIndex: number) => void;
  onError?: () => void;
}

interface MaskedImageProps extends ImageSource, ImageEvents {
  layerIndex: number;
  testID?: string;
}

export interface ImageStackProps extends ImageSource, ImageEvents {
  layers?: readonly ImageLayer[];
  displaySettings?: DisplaySettings;
  RotationFrame?: ComponentType<RotationFrameProps>;
  testID?: string;
}

function roundRectOutward({ x, y, width, height }: Rect): Rect {
  const left = Math.floor(x);
  const top = Math.floor(y);
  return { x: left, y: top, width: Math.ceil(x + width) - left, height: Math.ceil(y + height) - top };
}

const MaskedImage = memo(function MaskedImage(props: MaskedImageProps): ReactElement {
  const { uri, widthPx, heightPx, masks, layerIndex, onLoad, onError, testID } = props;
  const pixelLength = getPixelLength();
  return (
    <>
      <Image
        testID={testID}
        source={{ uri }}
        // Android otherwise decodes at the view's size, and at no more than 2048 px.
        resizeMethod="none"
        resizeMode="stretch"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        onLoad={onLoad && (() => onLoad(layerIndex))}
        onError={onError}
        style={[transformStyles.positioned, { width: widthPx * pixelLength, height: heightPx * pixelLength }]}
      />
      {masks?.map((mask, index) => (
        <SolidRect key={index} rect={roundRectOutward(mask)} color={overlayColors.canvas} />
      ))}
    </>
  );
});

function SolidRect({ rect, color }: { rect: Rect; color: string }): ReactElement {
  const rectStyle = getRectStyle(rect, getPixelLength());
  return <View style={[transformStyles.positioned, rectStyle, { backgroundColor: color }]} />;
}

function StaticRotationFrame({ rotations, children }: RotationFrameProps): ReactElement {
  const transform = getRotationSteps(rotations, 1, getPixelLength());
  return <View style={[transformStyles.frame, { transform }]}>{children}</View>;
}

/** Maps a clip frame's coordinates back to the image's layout. Empty without a frame. */
function getExitSteps(frame: ClipFrame | undefined, pixelLength: number): TransformStep[] {
  if (frame === undefined) return [];
  const { x, y } = frame.rect;
  return [{ translateX: -x * pixelLength }, { translateY: -y * pixelLength }, getRotateStep(-frame.angleDeg)];
}

/**
 * Clips `children` with nested views, because an SVG image is downsampled on Android.
 * Each view undoes its parent's transform before it applies its own.
 */
function PolygonClip({
  polygon,
  children,
}: {
  polygon: readonly Point[];
  children: ReactNode;
}): ReactElement {
  const pixelLength = getPixelLength();
  const frames = computeClipFrames(polygon);
  const innermostView = (
    <View style={[transformStyles.frame, { transform: getExitSteps(frames[0], pixelLength) }]}>
      {children}
    </View>
  );
  return frames.reduce((content, { angleDeg, rect }, index) => {
    const size = { width: rect.width * pixelLength, height: rect.height * pixelLength };
    const transform = [
      ...getExitSteps(frames[index + 1], pixelLength),
      getRotateStep(angleDeg),
      { translateX: rect.x * pixelLength },
      { translateY: rect.y * pixelLength },
    ];
    return <View style={[transformStyles.frame, styles.clip, { ...size, transform }]}>{content}</View>;
  }, innermostView);
}

/** The image at full resolution with its masks, layers and display settings, in the image's layout. */
export const ImageStack = memo(function ImageStack({
  layers,
  displaySettings,
  RotationFrame = StaticRotationFrame,
  testID,
  ...imageProps
}: ImageStackProps): ReactElement {
  const imageStyle = getRectStyle(getImageRect(imageProps), getPixelLength());
  const blendOverlays = displaySettings ? computeBlendOverlays(displaySettings) : [];
  return (
    // Android clips the siblings of a blended view to their parent, so the stack has a view of its own.
    <View style={[transformStyles.positioned, styles.blendGroup, imageStyle]}>
      <MaskedImage {...imageProps} layerIndex={-1} testID={testID} />
      {layers?.map((layer, index) => (
        <RotationFrame key={index} rotations={layer.rotations ?? []}>
          <PolygonClip polygon={layer.polygon}>
            {layer.kind === "segment" ? (
              <MaskedImage {...imageProps} layerIndex={index} />
            ) : (
              <SolidRect rect={expandRect(getBoundingRect(layer.polygon), 1)} color={layer.color} />
            )}
          </PolygonClip>
        </RotationFrame>
      ))}
      {blendOverlays.map(({ mode, gray }) => (
        <View
          key={mode}
          style={[
            StyleSheet.absoluteFill,
            { mixBlendMode: mode, backgroundColor: `hsl(0, 0%, ${(gray * 100).toFixed(1)}%)` },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ blendGroup: { isolation: "isolate" }, clip: { overflow: "hidden" } });
