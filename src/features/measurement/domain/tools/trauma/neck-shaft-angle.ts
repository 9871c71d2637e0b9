import { createLine, reverseLine } from "../../../../../core/geometry/line";
import { constructAngle, DISTAL_COLOR } from "../../constructions";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";
import { getAxisTowardJoint, SHAFT_SEGMENT } from "../shaft";

const NECK_PAIR: LandmarkPair = ["femoralHeadCenter", "neckCenter"];

const value = defineValue({
  key: "neckShaftAngle",
  unit: "deg",
  reference: { range: { min: 120, max: 135 }, gauge: { min: 100, max: 160, step: 10 } },
  landmarks: ["femoralHeadCenter", "neckCenter", "shaftProximal", "shaftDistal"],
  evaluate: ({ femoralHeadCenter, neckCenter, shaftProximal, shaftDistal }) =>
    constructAngle({
      from: createLine(neckCenter, femoralHeadCenter),
      to: reverseLine(getAxisTowardJoint(shaftProximal, shaftDistal, neckCenter)),
    }),
});

export const neckShaftAngle: ToolDefinition = {
  key: "neckShaftAngle",
  group: "trauma",
  view: "hipFrontal",
  landmarks: value.landmarks,
  promptKeys: { shaftProximal: "femoralShaftProximal", shaftDistal: "femoralShaftDistal" },
  values: [value],
  segments: [{ ends: NECK_PAIR, color: DISTAL_COLOR }, SHAFT_SEGMENT],
};
