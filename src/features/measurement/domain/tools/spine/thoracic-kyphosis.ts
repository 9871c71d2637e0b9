import { createLine } from "../../../../../core/geometry/line";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { constructKyphosis, defineEndplateSegments } from "./endplates";

const endplates = { upper: ["t4Posterior", "t4Anterior"], lower: ["t12Posterior", "t12Anterior"] } as const;

const value = defineValue({
  key: "thoracicKyphosis",
  unit: "deg",
  directions: { negative: "lordosis", positive: "kyphosis" },
  reference: { range: { min: 20, max: 50 }, gauge: { min: 0, max: 100, step: 20 } },
  landmarks: [...endplates.upper, ...endplates.lower],
  evaluate: ({ t4Posterior, t4Anterior, t12Posterior, t12Anterior }, orientation) =>
    constructKyphosis(
      createLine(t4Posterior, t4Anterior),
      createLine(t12Posterior, t12Anterior),
      orientation,
    ),
});

export const thoracicKyphosis: ToolDefinition = {
  key: "thoracicKyphosis",
  group: "spine",
  view: "spineLateral",
  landmarks: value.landmarks,
  values: [value],
  segments: defineEndplateSegments(endplates),
  anteriorPair: endplates.upper,
  endplates,
  uprightCheck: { line: ["t4Posterior", "t12Posterior"], expected: "vertical" },
};
