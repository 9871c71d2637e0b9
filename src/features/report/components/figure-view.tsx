import type { ReactElement } from "react";
import type { Size } from "../../../core/geometry/rect";
import { ImageScene } from "../../canvas/components/image-scene";
import type { Figure } from "../domain/report";

interface FigureViewProps extends Size {
  figure: Figure;
  onReady?: () => void;
  onError?: () => void;
}

/** Draws `figure` at the given size in points, for the preview and for capture alike. */
export function FigureView({ figure, ...sceneProps }: FigureViewProps): ReactElement {
  const overlayScale = (figure.overlayScale * sceneProps.width) / figure.width;
  return <ImageScene {...figure.scene} {...sceneProps} overlayScale={overlayScale} />;
}
