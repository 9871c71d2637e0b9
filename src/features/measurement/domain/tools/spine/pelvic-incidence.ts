import {
  computeLineLength,
  createLineFromDirection,
  getLineVector,
  getPointOnLine,
  reverseLine,
} from "../../../../../core/geometry/line";
import { getPerpendicular, scaleVector } from "../../../../../core/geometry/point";
import { addShapes, constructAngle } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { PELVIC_LANDMARKS, PELVIC_TOOL, resolvePelvis } from "./pelvis";

export const pelvicIncidenceValue = defineValue({
  key: "pelvicIncidence",
  unit: "deg",
  directions: { negative: "reversed" },
  landmarks: PELVIC_LANDMARKS,
  evaluate: (points, orientation) => {
    const { endplate, pelvicAxis, anteriorSign, shapes } = resolvePelvis(points, orientation);
    const caudalNormal = scaleVector(getPerpendicular(getLineVector(endplate)), anteriorSign);
    const angle = constructAngle({
      from: createLineFromDirection(pelvicAxis.end, caudalNormal),
      to: reverseLine(pelvicAxis),
      clockwiseSign: -anteriorSign,
      armLength: 0.7 * computeLineLength(pelvicAxis),
    });
    return { ...addShapes(angle, ...shapes), labelAnchor: getPointOnLine(pelvicAxis, 0.7) };
  },
});

export const pelvicIncidence: ToolDefinition = {
  ...PELVIC_TOOL,
  key: "pelvicIncidence",
  values: [pelvicIncidenceValue],
};
