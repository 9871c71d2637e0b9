import { computeLineLength, createLineFromDirection } from "../../../../../core/geometry/line";
import { scaleVector } from "../../../../../core/geometry/point";
import { addShapes, constructAngle } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { PELVIC_LANDMARKS, PELVIC_TOOL, resolvePelvis } from "./pelvis";

export const pelvicTiltValue = defineValue({
  key: "pelvicTilt",
  unit: "deg",
  directions: { negative: "anteverted" },
  reference: { range: { max: 20, isMaxExclusive: true }, gauge: { min: -10, max: 50, step: 10 } },
  landmarks: PELVIC_LANDMARKS,
  evaluate: (points, orientation) => {
    const { pelvicAxis, anteriorSign, shapes } = resolvePelvis(points, orientation);
    const angle = constructAngle({
      from: createLineFromDirection(pelvicAxis.start, scaleVector(orientation.down, -1)),
      to: pelvicAxis,
      clockwiseSign: -anteriorSign,
      armLength: 0.7 * computeLineLength(pelvicAxis),
    });
    return addShapes(angle, ...shapes);
  },
});

export const pelvicTilt: ToolDefinition = { ...PELVIC_TOOL, key: "pelvicTilt", values: [pelvicTiltValue] };
