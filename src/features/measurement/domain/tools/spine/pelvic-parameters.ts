import type { ToolDefinition } from "../../tool-definition";
import { pelvicIncidenceValue } from "./pelvic-incidence";
import { pelvicTiltValue } from "./pelvic-tilt";
import { PELVIC_TOOL } from "./pelvis";
import { sacralSlopeValue } from "./sacral-slope";

export const pelvicParameters: ToolDefinition = {
  ...PELVIC_TOOL,
  key: "pelvicParameters",
  values: [pelvicIncidenceValue, pelvicTiltValue, sacralSlopeValue],
};
