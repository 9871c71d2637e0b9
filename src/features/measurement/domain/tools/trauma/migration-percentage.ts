import {
  computeLineFraction,
  createLine,
  createLineFromDirection,
  getLineVector,
  getSpanningSegment,
  type Line,
} from "../../../../../core/geometry/line";
import { getPerpendicular, interpolatePoints, type Point } from "../../../../../core/geometry/point";
import { buildReferenceLine, buildSolidLine, DISTAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { acetabularIndex, HILGENREINER_LINE } from "./acetabular-index";

const value = defineValue({
  key: "migrationPercentage",
  unit: "pct",
  reference: { range: { max: 30 }, minAge: 0, gauge: { min: 0, max: 100, step: 20 } },
  landmarks: ["contralateralTriradiate", "triradiate", "acetabularEdge", "headMedial", "headLateral"],
  evaluate: ({ contralateralTriradiate, triradiate, acetabularEdge, headMedial, headLateral }) => {
    // Positions along Hilgenreiner's line grow laterally. Perkins' line crosses it at the acetabular edge.
    const hilgenreinerLine = createLine(contralateralTriradiate, triradiate);
    const headPositions = [headMedial, headLateral].map((edge) =>
      computeLineFraction(edge, hilgenreinerLine),
    );
    const headWidth = Math.max(...headPositions) - Math.min(...headPositions);
    const uncoveredWidth = Math.max(...headPositions) - computeLineFraction(acetabularEdge, hilgenreinerLine);

    const vertical = getPerpendicular(getLineVector(hilgenreinerLine));
    const extent = [-0.5, 2].map((fraction) => interpolatePoints(acetabularEdge, headLateral, fraction));
    const getVerticalThrough = (point: Point): Line =>
      getSpanningSegment(createLineFromDirection(point, vertical), extent);
    return {
      value: (100 * Math.min(Math.max(uncoveredWidth, 0), headWidth)) / headWidth,
      labelAnchor: headLateral,
      shapes: [
        buildReferenceLine(getSpanningSegment(hilgenreinerLine, [triradiate, acetabularEdge, headLateral])),
        buildReferenceLine(getVerticalThrough(headMedial)),
        buildReferenceLine(getVerticalThrough(headLateral)),
        buildSolidLine(getVerticalThrough(acetabularEdge), DISTAL_COLOR),
      ],
    };
  },
});

export const migrationPercentage: ToolDefinition = {
  key: "migrationPercentage",
  group: "trauma",
  view: "childPelvisFrontal",
  landmarks: value.landmarks,
  values: [value],
  segments: [HILGENREINER_LINE],
  distinctPairs: [["headMedial", "headLateral"]],
  sideCheck: acetabularIndex.sideCheck,
};
