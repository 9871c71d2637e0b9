import { createLine, getPointOnLine } from "../../../core/geometry/line";
import type { Point } from "../../../core/geometry/point";
import { overlayColors } from "../../../theme/tokens";
import type { Shape } from "../../canvas/domain/shape";
import { getMeasurementInput, listConstructions, type ImageGeometry } from "./compute-measurement";
import { buildSolidLine, PROXIMAL_COLOR } from "./constructions";
import { formatValue, type FormattedValue, type ValueContext } from "./format-value";
import { findLine, indexLandmarks, listHeadCircles } from "./landmarks";
import type { LandmarkPoint, Measurement } from "./measurement";
import { formatLevels } from "./measurement-text";
import type { Landmarks, ToolDefinition } from "./tool-definition";
import type { ToolKey } from "./tool-keys";
import { getTool } from "./tool-registry";

function buildSegments(tool: ToolDefinition, landmarks: Landmarks): Shape[] {
  return tool.segments.flatMap(({ ends, color, overhang = 0 }) => {
    const line = findLine(landmarks, ends);
    if (line === null) return [];
    return [
      buildSolidLine(createLine(getPointOnLine(line, -overhang), getPointOnLine(line, 1 + overhang)), color),
    ];
  });
}

function buildHeadCircles(points: readonly LandmarkPoint[]): Shape[] {
  return listHeadCircles(points).flatMap(({ circle }): Shape[] => {
    if (circle === null) return [];
    return [
      { kind: "circle", ...circle, color: PROXIMAL_COLOR },
      { kind: "marker", position: circle.center, color: PROXIMAL_COLOR },
    ];
  });
}

function buildLabel(measurement: Measurement, value: FormattedValue, anchor: Point): Shape {
  const text = [value.name, formatLevels(measurement.options), value.text].filter(Boolean).join(" ");
  return {
    kind: "label",
    anchor,
    text,
    color: value.isOutOfRange ? overlayColors.warning : overlayColors.reference,
  };
}

function isReferenceLine(shape: Shape): boolean {
  return shape.kind === "line" && shape.isDashed === true;
}

/** Returns the color of the segment that ends at `landmark`, for its handle or marker. */
export function getLandmarkColor(tool: ToolKey, landmark: string): string {
  const segment = getTool(tool).segments.find(({ ends }) => ends.some((end) => end === landmark));
  return segment?.color ?? PROXIMAL_COLOR;
}

/**
 * Returns the axes, reference lines, arcs and labels of a complete or partial measurement, in drawing order.
 * A value that is absent from `measurement.values` gets no arc and no label.
 */
export function buildMeasurementShapes(
  measurement: Measurement,
  image: ImageGeometry,
  context: ValueContext,
): Shape[] {
  const figures: Shape[] = [];
  const labels: Shape[] = [];
  for (const { definition, shapes, labelAnchor } of listConstructions(
    getMeasurementInput(measurement, image),
  )) {
    const value = measurement.values[definition.key];
    if (value === undefined) continue;
    figures.push(...shapes);
    if (labelAnchor)
      labels.push(buildLabel(measurement, formatValue(definition.key, value, context), labelAnchor));
  }
  // Reference lines come first, so that a solid line covers the part of one that runs along it.
  return [
    ...figures.filter(isReferenceLine),
    ...buildSegments(getTool(measurement.tool), indexLandmarks(measurement.points)),
    ...figures.filter((shape) => !isReferenceLine(shape)),
    ...buildHeadCircles(measurement.points),
    ...labels,
  ];
}

/** Marks the landmarks of a measurement that is shown without handles. */
export function buildLandmarkMarkers({ tool, points }: Measurement): Shape[] {
  const landmarks = indexLandmarks(points);
  return getTool(tool).landmarks.flatMap((landmark): Shape[] => {
    const position = landmarks[landmark];
    return position ? [{ kind: "marker", position, color: getLandmarkColor(tool, landmark) }] : [];
  });
}
