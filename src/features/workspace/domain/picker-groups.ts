import type { Region } from "../../cases/domain/case";
import type { ToolDefinition, ToolGroup } from "../../measurement/domain/tool-definition";
import { listTools } from "../../measurement/domain/tool-registry";

export const PICKER_GROUPS = ["limb", "osteotomy", "spine", "trauma", "general", "annotate"] as const;

export type PickerGroup = (typeof PICKER_GROUPS)[number];

export const INITIAL_GROUPS: Record<Region, PickerGroup> = {
  knee: "limb",
  hip: "trauma",
  spine: "spine",
  upperLimb: "trauma",
  footAnkle: "trauma",
  other: "general",
};

const REGION_VIEWS: Partial<Record<Region, readonly ToolDefinition["view"][]>> = {
  hip: ["hipFrontal", "pelvisFrontal", "childPelvisFrontal"],
  upperLimb: ["wristFrontal", "wristLateral", "elbowFrontal", "shoulderFrontal"],
  footAnkle: ["calcaneusLateral", "footLateral", "footDorsoplantar"],
};

/** Returns the tools of `group`, starting with those whose view shows `region`. */
export function listPickerTools(group: ToolGroup, region: Region): ToolDefinition[] {
  const isRegional = ({ view }: ToolDefinition): boolean => REGION_VIEWS[region]?.includes(view) ?? false;
  const tools = listTools(group);
  return [...tools.filter(isRegional), ...tools.filter((tool) => !isRegional(tool))];
}
