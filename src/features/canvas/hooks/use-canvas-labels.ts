import { useMemo } from "react";
import { listCornerRects, type CornerSizes } from "../domain/corner-layout";
import { getPointObstacle, layOutLabels, updateLabels, type PlacedLabel } from "../domain/label-layout";
import type { Handle, ImageSize } from "../domain/scene";
import type { Shape } from "../domain/shape";
import type { Projection } from "../domain/shape-paths";
import { useFrozenValue } from "./use-frozen-value";

interface LabelInputs {
  savedShapes: readonly Shape[];
  activeShapes: readonly Shape[];
  /** The handles as they were before the drag in progress. */
  settledHandles: readonly Handle[];
  cornerSizes: CornerSizes;
  projection: Projection;
  image: ImageSize;
  isDragging: boolean;
  /** Hides the labels, which could cover the next landmark. */
  isPlacing: boolean;
}

const NO_LABELS: PlacedLabel[] = [];

/**
 * Lays out the active labels first, and the saved labels around them. During a drag every label keeps
 * its position, so that its value is easy to read and a move costs no layout.
 */
export function useCanvasLabels(inputs: LabelInputs): Record<"activeLabels" | "savedLabels", PlacedLabel[]> {
  const { savedShapes, activeShapes, settledHandles, cornerSizes, image, projection, isDragging, isPlacing } =
    inputs;
  const settledShapes = useFrozenValue(activeShapes, isDragging);

  const labels = useMemo(() => {
    if (isPlacing) return { activeLabels: [], savedLabels: NO_LABELS };
    const reservedRects = [
      ...listCornerRects(cornerSizes, projection.bounds),
      ...settledHandles.map(({ position }) => getPointObstacle(position, projection)),
    ];
    const activeLabels = layOutLabels(settledShapes, image, projection, reservedRects);
    const activeRects = activeLabels.map(({ rect }) => rect);
    const savedLabels = layOutLabels(savedShapes, image, projection, [...reservedRects, ...activeRects]);
    return { activeLabels, savedLabels };
  }, [savedShapes, settledShapes, settledHandles, cornerSizes, image, projection, isPlacing]);

  if (settledShapes === activeShapes) return labels;
  return { ...labels, activeLabels: updateLabels(labels.activeLabels, activeShapes, projection) };
}
