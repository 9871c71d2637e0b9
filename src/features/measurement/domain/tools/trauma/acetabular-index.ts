import { createLine } from "../../../../../core/geometry/line";
import { computeDistance } from "../../../../../core/geometry/point";
import { constructAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import type { PatientFactors, ReferenceRange } from "../../reference-range";
import { defineValue, type SegmentDefinition, type ToolDefinition } from "../../tool-definition";

export const HILGENREINER_LINE: SegmentDefinition = {
  ends: ["contralateralTriradiate", "triradiate"],
  color: PROXIMAL_COLOR,
};

function getAcetabularRange({ age }: PatientFactors): ReferenceRange {
  if (age === null || age < 1) return { max: 30 };
  return { max: age < 2 ? 25 : 22 };
}

const value = defineValue({
  key: "acetabularIndex",
  unit: "deg",
  reference: { range: getAcetabularRange, minAge: 0, gauge: { min: 0, max: 50, step: 10 } },
  landmarks: ["contralateralTriradiate", "triradiate", "acetabularEdge"],
  evaluate: ({ contralateralTriradiate, triradiate, acetabularEdge }) =>
    constructAngle({
      from: createLine(contralateralTriradiate, triradiate),
      to: createLine(triradiate, acetabularEdge),
      armLength: 2 * computeDistance(triradiate, acetabularEdge),
    }),
});

export const acetabularIndex: ToolDefinition = {
  key: "acetabularIndex",
  group: "trauma",
  view: "childPelvisFrontal",
  landmarks: value.landmarks,
  values: [value],
  segments: [HILGENREINER_LINE, { ends: ["triradiate", "acetabularEdge"], color: DISTAL_COLOR }],
  sideCheck: { pairs: [HILGENREINER_LINE.ends], axis: ["acetabularEdge", "triradiate"], isSwappable: false },
};
