import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../navigation/routes";
import type { DrawingKey } from "../../measurement/components/drawings/drawing-registry";
import { GUIDED_PASS_KEYS, GUIDED_PASSES, type GuidedPassKey } from "../../measurement/domain/guided-passes";
import { describeTool, type ToolDescription } from "../../measurement/domain/measurement-text";
import type { ToolGroup } from "../../measurement/domain/tool-definition";
import type { ToolKey } from "../../measurement/domain/tool-keys";
import { listPickerTools } from "../domain/picker-groups";
import { useStartDrafts } from "./use-start-drafts";
import { useImageRecords, useStoredValueContext } from "./use-workspace";

/** A tool, a guided pass, or a screen that prepares the image for measuring. */
interface PickerEntry extends ToolDescription {
  key: string;
  drawingKey: DrawingKey;
  isGuided?: boolean;
  onPress: () => void;
}

const IMAGE_SETUP_ENTRIES = [
  { key: "calibrate", drawingKey: "calibrationLine", route: "Calibration" },
  { key: "setVertical", drawingKey: "verticalReference", route: "VerticalReference" },
] as const;

export function usePickerEntries(group: ToolGroup): PickerEntry[] {
  const { t } = useTranslation(["workspace", "tools"]);
  const navigation = useAppNavigation();
  const { image, caseRecord } = useImageRecords();
  const context = useStoredValueContext();
  const startDrafts = useStartDrafts();

  function createToolEntry(key: ToolKey): PickerEntry {
    return { ...describeTool(key, context), key, drawingKey: key, onPress: () => startDrafts([key]) };
  }

  function createPassEntry(key: GuidedPassKey): PickerEntry {
    const { tools } = GUIDED_PASSES[key];
    const name = t(`tools:passes.${key}.name`);
    return {
      // The last tool of a pass spans the whole spine, so its view and drawing stand for the pass.
      ...createToolEntry(tools.at(-1) ?? tools[0]),
      key,
      name,
      shortName: name,
      definition: t(`tools:passes.${key}.definition`),
      range: null,
      isGuided: true,
      onPress: () => startDrafts(tools),
    };
  }

  function createSetupEntry({ key, drawingKey, route }: (typeof IMAGE_SETUP_ENTRIES)[number]): PickerEntry {
    const name = t(`image.${key}`);
    return {
      key,
      drawingKey,
      name,
      shortName: name,
      view: t("tools:views.any"),
      definition: t(`image.${key}Hint`),
      range: null,
      onPress: () => navigation.navigate(route, { imageId: image.id }),
    };
  }

  return [
    ...(group === "spine" ? GUIDED_PASS_KEYS.map(createPassEntry) : []),
    ...listPickerTools(group, caseRecord.region).map(({ key }) => createToolEntry(key)),
    ...(group === "general" ? IMAGE_SETUP_ENTRIES.map(createSetupEntry) : []),
  ];
}
