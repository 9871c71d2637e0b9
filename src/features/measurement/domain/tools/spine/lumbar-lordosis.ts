import { createLine } from "../../../../../core/geometry/line";
import type { PatientFactors, ReferenceRange } from "../../reference-range";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { constructKyphosis, defineEndplateSegments, SACRAL_PAIR } from "./endplates";

const PELVIC_INCIDENCE_TOLERANCE_DEG = 10;

const endplates = { upper: ["l1Posterior", "l1Anterior"], lower: SACRAL_PAIR } as const;

function getLordosisRange(patient: PatientFactors): ReferenceRange {
  if (patient.pelvicIncidence === null) return { min: 40, max: 60 };
  return {
    min: patient.pelvicIncidence - PELVIC_INCIDENCE_TOLERANCE_DEG,
    max: patient.pelvicIncidence + PELVIC_INCIDENCE_TOLERANCE_DEG,
  };
}

const value = defineValue({
  key: "lumbarLordosis",
  unit: "deg",
  directions: { negative: "kyphosis", positive: "lordosis" },
  reference: { range: getLordosisRange, gauge: { min: 0, max: 100, step: 20 } },
  landmarks: ["l1Posterior", "l1Anterior", "s1Posterior", "s1Anterior"],
  evaluate: ({ l1Posterior, l1Anterior, s1Posterior, s1Anterior }, orientation) => {
    const kyphosis = constructKyphosis(
      createLine(l1Posterior, l1Anterior),
      createLine(s1Posterior, s1Anterior),
      orientation,
    );
    return { ...kyphosis, value: -kyphosis.value };
  },
});

export const lumbarLordosis: ToolDefinition = {
  key: "lumbarLordosis",
  group: "spine",
  view: "spineLateral",
  landmarks: value.landmarks,
  values: [value],
  segments: defineEndplateSegments(endplates),
  anteriorPair: endplates.upper,
  endplates,
  uprightCheck: { line: ["l1Posterior", "s1Posterior"], expected: "vertical" },
};
