import { createLine } from "../../../../../core/geometry/line";
import { addShapes, buildSolidLine, constructAngle, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";
import { PELVIC_LANDMARKS, PELVIC_TOOL, resolvePelvis } from "./pelvis";

const SPINE_PAIR: LandmarkPair = ["t1Center", "femoralHeadCenter"];

const value = defineValue({
  key: "t1PelvicAngle",
  unit: "deg",
  directions: { negative: "posterior", positive: "anterior" },
  reference: { range: { max: 20 }, gauge: { min: -10, max: 50, step: 10 } },
  landmarks: ["t1Center", ...PELVIC_LANDMARKS],
  evaluate: (points, orientation) => {
    const { pelvicAxis, anteriorSign, shapes } = resolvePelvis(points, orientation);
    const trunkAxis = createLine(pelvicAxis.start, points.t1Center);
    const angle = constructAngle({ from: pelvicAxis, to: trunkAxis, clockwiseSign: anteriorSign });
    return addShapes(angle, ...shapes, buildSolidLine(trunkAxis, PROXIMAL_COLOR));
  },
});

export const t1PelvicAngle: ToolDefinition = {
  ...PELVIC_TOOL,
  key: "t1PelvicAngle",
  view: "spineLateral",
  landmarks: ["t1Center", ...PELVIC_TOOL.landmarks],
  values: [value],
  distinctPairs: [SPINE_PAIR, ["s1Anterior", "femoralHeadCenter"]],
  uprightCheck: { line: SPINE_PAIR, expected: "vertical" },
};
