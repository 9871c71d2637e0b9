import { constructVertexAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";

// No reference range: the published ranges conflict.
const value = defineValue({
  key: "gissaneAngle",
  unit: "deg",
  landmarks: ["posteriorFacet", "sulcus", "anteriorProcess"],
  evaluate: ({ posteriorFacet, sulcus, anteriorProcess }) =>
    constructVertexAngle(posteriorFacet, sulcus, anteriorProcess),
});

export const gissaneAngle: ToolDefinition = {
  key: "gissaneAngle",
  group: "trauma",
  view: "calcaneusLateral",
  landmarks: value.landmarks,
  values: [value],
  anteriorPair: ["posteriorFacet", "sulcus"],
  segments: [
    { ends: ["posteriorFacet", "sulcus"], color: PROXIMAL_COLOR },
    { ends: ["sulcus", "anteriorProcess"], color: DISTAL_COLOR },
  ],
};
