import { useEffect, useEffectEvent, useMemo, useState, useCallback, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useImageUri } from "../../../hooks/use-image-uri";
import { overlayColors } from "../../../theme/tokens";
import { layOutLabels } from "../domain/label-layout";
import { getImageRect, type Scene } from "../domain/scene";
import type { Shape } from "../domain/shape";
import { centerRegion, computeFitScale } from "../domain/view-transform";
import { useStableCallback } from "../hooks/use-stable-callback";
import { ImageStack } from "./image-stack";
import { ShapeLayer } from "./shape-layer";
import { getPixelLength, getViewSteps, transformStyles } from "./transform-styles";

interface ImageSceneProps extends Scene {
  /** In points. `region` is contained and centered in this size, and labels stay inside it. */
  width: number;
  height: number;
  /** Multiplies the size of lines, dashes, arcs, markers and labels. */
  overlayScale?: number;
  /** Called when the image and each of its copies have loaded. Use a new `key` for each scene to await. */
  onReady?: () => void;
  onError?: () => void;
}

const NO_SHAPES: readonly Shape[] = [];

/** A region of an image with its shapes, without interaction. It loads no gesture or animation library. */
export function ImageScene({
  image,
  region = getImageRect(image),
  shapes = NO_SHAPES,
  layers,
  masks,
  width,
  height,
  overlayScale = 1,
  onReady,
  onError,
}: ImageSceneProps): ReactElement {
  const { data: uri, isError } = useImageUri(image.filePath);
  const [loadedIndices, setLoadedIndices] = useState<readonly number[]>([]);
  const reportError = useStableCallback(() => onError?.());
  const reportReady = useEffectEvent(() => onReady?.());
  const recordLoad = useCallback((layerIndex: number) => {
    setLoadedIndices((indices) => (indices.includes(layerIndex) ? indices : [...indices, layerIndex]));
  }, []);

  const copyCount = layers?.filter((layer) => layer.kind === "segment").length ?? 0;
  const isReady = loadedIndices.length > copyCount;
  useEffect(() => {
    if (isReady) reportReady();
  }, [isReady]);
  useEffect(() => {
    if (isError) reportError();
  }, [isError, reportError]);

  const bounds = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const { scale, x, y } = centerRegion(region, computeFitScale(region, bounds), bounds);
  const projection = useMemo(
    () => ({ transform: { scale, x, y }, bounds, overlayScale }),
    [scale, x, y, bounds, overlayScale],
  );
  const labels = useMemo(() => layOutLabels(shapes, image, projection), [shapes, image, projection]);

  return (
    <View style={[styles.scene, { width, height }]}>
      {uri !== undefined && scale > 0 && (
        <>
          <View
            style={[
              transformStyles.frame,
              { transform: getViewSteps(projection.transform, getPixelLength()) },
            ]}
          >
            <ImageStack
              uri={uri}
              widthPx={image.widthPx}
              heightPx={image.heightPx}
              layers={layers}
              masks={masks}
              onLoad={recordLoad}
              onError={reportError}
            />
          </View>
          <ShapeLayer shapes={shapes} labels={labels} projection={projection} size={bounds} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: "hidden", backgroundColor: overlayColors.canvas, pointerEvents: "none" },
});
