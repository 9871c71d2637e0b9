import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Point } from "../../../core/geometry/point";
import { ImageCanvas, type ImageCanvasProps } from "../../canvas/components/image-canvas";
import { buildMeasurementShapes, getLandmarkColor } from "../../measurement/domain/measurement-shapes";
import {
  buildHandles,
  findMissingOrientation,
  findNextStep,
  moveDraftPoint,
  placeDraftPoint,
} from "../domain/draft-edits";
import { useGuidedViewport } from "../hooks/use-guided-viewport";
import { useLiveMeasurements } from "../hooks/use-live-measurements";
import { useDrafts, useImageRecords, useWorkspaceActions, useWorkspaceState } from "../hooks/use-workspace";

/**
 * Places and drags the points of the active measurements. Dragging a stored one turns it into a draft.
 * `overrides` replace the resulting props, as the annotation editor does.
 */
export function MeasurementCanvas(overrides: Partial<ImageCanvasProps>): ReactElement {
  const { t } = useTranslation("workspace");
  const { image, measurements } = useImageRecords();
  const drafts = useDrafts();
  const viewport = useGuidedViewport(drafts);
  const selectedPointKey = useWorkspaceState((state) => state.history.present.selectedPointKey);
  const { editSnapshot, setSelection } = useWorkspaceActions();
  const { activeMeasurements, context } = useLiveMeasurements();

  const nextStep = useMemo(
    () => (findMissingOrientation(drafts) ? undefined : findNextStep(drafts)),
    [drafts],
  );
  const handles = useMemo(() => buildHandles(activeMeasurements), [activeMeasurements]);
  const activeShapes = useMemo(
    () => activeMeasurements.flatMap((measurement) => buildMeasurementShapes(measurement, image, context)),
    [activeMeasurements, image, context],
  );
  const placePoint = (position: Point): void => editSnapshot(placeDraftPoint(drafts, position));
  const isFirstPoint = nextStep !== undefined && handles.length === 0 && measurements.length === 0;

  return (
    <ImageCanvas
      image={image}
      viewport={viewport}
      activeShapes={activeShapes}
      handles={handles}
      selectedHandleKey={selectedPointKey}
      placementColor={nextStep && getLandmarkColor(nextStep.tool, nextStep.landmark)}
      hint={isFirstPoint ? t("draft.precisionHint") : undefined}
      onPlacePoint={nextStep && placePoint}
      onDragHandle={(key, position, phase) =>
        editSnapshot(moveDraftPoint(activeMeasurements, key, position), phase)
      }
      onSelectHandle={(key) => setSelection({ selectedPointKey: key })}
      {...overrides}
    />
  );
}
