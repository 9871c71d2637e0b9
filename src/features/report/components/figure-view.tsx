import type { ReactElement } from "react";
import type { Size } from "../../../core/geometry/rect";
import { ImageScene } from "../../canvas/components/image-scene";
import { TrendChart } from "../../comparison/components/trend-chart";
import type { Figure } from "../domain/report";

interface FigureViewProps extends Size {
  figure: Figure;
  onReady?: () => void;
  onError?: () => void;
}

/** Draws `figure` at the given size in points, for the preview and for capture alike. */
export function FigureView({ figure, ...sceneProps }: FigureViewProps): ReactElement {
  const { width, height, onReady } = sceneProps;
  const overlayScale = (figure.overlayScale * width) / figure.width;
  if (figure.trend) {
    return (
      <TrendChart
        trend={figure.trend}
        width={width}
        height={height}
        scale={overlayScale}
        onLayout={onReady}
      />
    );
  }
  return <ImageScene {...figure.scene} {...sceneProps} overlayScale={overlayScale} />;
}
