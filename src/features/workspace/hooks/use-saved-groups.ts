import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import type { Rect } from "../../../core/geometry/rect";
import { overlayColors } from "../../../theme/tokens";
import { listRectCorners } from "../../canvas/domain/rect-queries";
import type { ShapeGroup } from "../../canvas/domain/scene";
import type { Shape } from "../../canvas/domain/shape";
import { buildLandmarkMarkers, buildMeasurementShapes } from "../../measurement/domain/measurement-shapes";
import { listResults } from "../../measurement/domain/newest-value";
import { listActiveMeasurements } from "../domain/snapshot";
import { useImageRecords, useStoredValueContext, useWorkspaceState } from "./use-workspace";

function buildRedactionOutline(rect: Rect): Shape {
  return {
    kind: "polygon",
    points: listRectCorners(rect),
    color: overlayColors.warning,
    isDashed: true,
    fillOpacity: 0,
  };
}

/** Returns the shapes of everything stored but the active measurements. Their identity survives a drag. */
export function useSavedGroups(annotationGroups: readonly ShapeGroup[]): ShapeGroup[] {
  const { image, measurements } = useImageRecords();
  const context = useStoredValueContext();
  const activeIds = useWorkspaceState(
    useShallow(({ history, records }) =>
      listActiveMeasurements(history.committed, records.measurements).map(({ id }) => id),
    ),
  );
  const measurementGroups = useMemo(
    () =>
      listResults(measurements)
        .filter(({ isHidden }) => !isHidden)
        .map((measurement) => ({
          id: measurement.id,
          shapes: [
            ...buildMeasurementShapes(measurement, image, context),
            ...buildLandmarkMarkers(measurement),
          ],
        })),
    [measurements, image, context],
  );
  return useMemo(
    () => [
      { id: "redactions", shapes: image.redactions.map(buildRedactionOutline) },
      ...measurementGroups.filter(({ id }) => !activeIds.includes(id)),
      ...annotationGroups,
    ],
    [image.redactions, measurementGroups, activeIds, annotationGroups],
  );
}
