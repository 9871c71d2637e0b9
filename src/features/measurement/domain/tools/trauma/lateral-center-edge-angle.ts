import { createLine } from "../../../../../core/geometry/line";
import { getVector } from "../../../../../core/geometry/point";
import { constructTilt, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";

const HEAD_PAIR: LandmarkPair = ["contralateralHeadCenter", "femoralHeadCenter"];
const EDGE_PAIR: LandmarkPair = ["acetabularEdge", "femoralHeadCenter"];

const value = defineValue({
  key: "lateralCenterEdgeAngle",
  unit: "deg",
  directions: { negative: "reversed" },
  reference: { range: { min: 25, max: 39 }, gauge: { min: 0, max: 60, step: 10 } },
  landmarks: ["contralateralHeadCenter", "femoralHeadCenter", "acetabularEdge"],
  // The perpendicular of the line through both heads is the pelvis's vertical, whatever its obliquity.
  evaluate: ({ contralateralHeadCenter, femoralHeadCenter, acetabularEdge }) =>
    constructTilt(
      createLine(femoralHeadCenter, acetabularEdge),
      getVector(contralateralHeadCenter, femoralHeadCenter),
    ),
});

export const lateralCenterEdgeAngle: ToolDefinition = {
  key: "lateralCenterEdgeAngle",
  group: "trauma",
  view: "pelvisFrontal",
  landmarks: value.landmarks,
  values: [value],
  segments: [
    { ends: HEAD_PAIR, color: PROXIMAL_COLOR },
    { ends: EDGE_PAIR, color: DISTAL_COLOR },
  ],
  sideCheck: { pairs: [HEAD_PAIR], axis: EDGE_PAIR, isSwappable: false },
};
