import { createLine, reverseLine } from "../../../../../core/geometry/line";
import { constructAngle, DISTAL_COLOR } from "../../constructions";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";
import { getShaftAxis, SHAFT_SEGMENT } from "../shaft";

const PHYSIS_PAIR: LandmarkPair = ["physisMedial", "physisLateral"];

const value = defineValue({
  key: "baumannAngle",
  unit: "deg",
  reference: { range: { min: 64, max: 81 }, minAge: 0, gauge: { min: 50, max: 100, step: 10 } },
  landmarks: ["shaftProximal", "shaftDistal", "physisMedial", "physisLateral"],
  evaluate: (points) => {
    const physis = createLine(points.physisMedial, points.physisLateral);
    return constructAngle({ from: reverseLine(getShaftAxis(points, physis)), to: physis });
  },
});

export const baumannAngle: ToolDefinition = {
  key: "baumannAngle",
  group: "trauma",
  view: "elbowFrontal",
  landmarks: value.landmarks,
  promptKeys: { shaftProximal: "humeralShaftProximal", shaftDistal: "humeralShaftDistal" },
  values: [value],
  segments: [SHAFT_SEGMENT, { ends: PHYSIS_PAIR, color: DISTAL_COLOR, overhang: 0.5 }],
  sideCheck: { pairs: [PHYSIS_PAIR], axis: ["shaftProximal", "physisMedial"], isSwappable: true },
};
