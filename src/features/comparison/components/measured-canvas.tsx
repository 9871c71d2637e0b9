import { useMemo, type ReactElement } from "react";
import { useStore } from "zustand";
import { ImageCanvas } from "../../canvas/components/image-canvas";
import type { Shape } from "../../canvas/domain/shape";
import type { Viewport } from "../../canvas/hooks/use-viewport";
import type { CaseImage } from "../../images/domain/case-image";
import { createValueContext } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { buildMeasurementShapes } from "../../measurement/domain/measurement-shapes";
import { listResults } from "../../measurement/domain/newest-value";
import type { ComparisonContext } from "../domain/comparison-source";

interface MeasuredCanvasProps {
  image: CaseImage;
  caseMeasurements: readonly Measurement[];
  hasOverlay: boolean;
  viewport: Viewport;
  context: ComparisonContext;
}

/** In a narrower pane, the labels of a limb measurement cover the knee. */
const MIN_FULLY_LABELED_WIDTH = 280;

function omitSecondaryLabels(shapes: readonly Shape[]): Shape[] {
  const firstLabel = shapes.find(({ kind }) => kind === "label");
  return shapes.filter((shape) => shape.kind !== "label" || shape === firstLabel);
}

/** A read-only canvas that shows the visible results of `image`. */
export function MeasuredCanvas({
  image,
  caseMeasurements,
  hasOverlay,
  viewport,
  context,
}: MeasuredCanvasProps): ReactElement {
  const isNarrow = useStore(
    viewport.settledView,
    (view) => view !== null && view.bounds.viewport.width < MIN_FULLY_LABELED_WIDTH,
  );
  const savedGroups = useMemo(() => {
    const measurements = listResults(caseMeasurements).filter(({ imageId }) => imageId === image.id);
    const valueContext = createValueContext({ ...context, image, measurements });
    return measurements
      .filter(({ isHidden }) => hasOverlay && !isHidden)
      .map((measurement) => {
        const shapes = buildMeasurementShapes(measurement, image, valueContext);
        return { id: measurement.id, shapes: isNarrow ? omitSecondaryLabels(shapes) : shapes };
      });
  }, [image, caseMeasurements, hasOverlay, isNarrow, context]);
  return <ImageCanvas image={image} viewport={viewport} savedGroups={savedGroups} hasControls={false} />;
}
