import type { ToolDefinition } from "../../tool-definition";

/** What the tools that refer to the radial shaft have in common. */
export const WRIST_TOOL = {
  group: "trauma",
  promptKeys: { shaftProximal: "radialShaftProximal", shaftDistal: "radialShaftDistal" },
} satisfies Partial<ToolDefinition>;
