import type { ToolKey } from "./tool-keys";

export const GUIDED_PASS_KEYS = ["coronalSpine", "sagittalSpine"] as const;

export type GuidedPassKey = (typeof GUIDED_PASS_KEYS)[number];

/** Tools that are placed in one sequence and saved under one `groupId`. A landmark that they share is tapped once. */
export interface GuidedPass {
  tools: readonly [ToolKey, ...ToolKey[]];
  /** The tool of which the user may add further drafts to the pass. */
  repeatableTool?: ToolKey;
}

export const GUIDED_PASSES: Record<GuidedPassKey, GuidedPass> = {
  coronalSpine: { tools: ["cobbAngle", "coronalBalance"], repeatableTool: "cobbAngle" },
  sagittalSpine: {
    tools: ["pelvicParameters", "lumbarLordosis", "thoracicKyphosis", "sagittalVerticalAxis"],
  },
};
