import type { i18n as I18n } from "i18next";
import { joinDetails } from "../../../core/i18n/join-details";
import { formatRange, type ValueContext } from "./format-value";
import type { Measurement, MeasurementOptions } from "./measurement";
import type { PlacementStep } from "./placement";
import type { LandmarkKey } from "./tool-definition";
import type { ToolKey } from "./tool-keys";
import { getTool } from "./tool-registry";

export interface ToolDescription {
  name: string;
  /** Fits under a drawing in the picker: "MPTA". */
  shortName: string;
  /** The radiographic view that the tool needs. */
  view: string;
  definition: string;
  /** Null when no range applies to this patient. */
  range: string | null;
}

/** Returns "T5–T12", or null until both end vertebrae are chosen. */
export function formatLevels({ upperLevel, lowerLevel }: MeasurementOptions): string | null {
  return upperLevel && lowerLevel ? `${upperLevel}–${lowerLevel}` : null;
}

function getToolName(tool: ToolKey, i18n: I18n): string {
  return i18n.t(`tools:values.${tool}.name`);
}

/** Returns "Limb alignment · Right" or "Cobb angle · T5–T12". */
export function getMeasurementTitle(
  { tool, side, options }: Pick<Measurement, "tool" | "side" | "options">,
  i18n: I18n,
): string {
  return joinDetails([getToolName(tool, i18n), formatLevels(options), side && i18n.t(`sides.${side}`)]);
}

export function describeTool(toolKey: ToolKey, context: ValueContext): ToolDescription {
  const { i18n } = context;
  const { values, view } = getTool(toolKey);
  const ranges = values.flatMap((definition) => {
    const range = formatRange(definition, { ...context, isCalibrated: true });
    if (range === null) return [];
    return values.length === 1 ? range : `${i18n.t(`tools:values.${definition.key}.short`)} ${range}`;
  });
  return {
    name: getToolName(toolKey, i18n),
    shortName: i18n.t(`tools:values.${toolKey}.short`),
    view: i18n.t(`tools:views.${view}`),
    definition: i18n.t(`tools:definitions.${toolKey}`),
    range: ranges.length === 0 ? null : joinDetails(ranges),
  };
}

/** Returns the prompt ("Tap hip centre") and the one-line definition of the point that `step` asks for. */
export function describeStep(
  { tool, landmark, rimPointNumber }: Pick<PlacementStep, "tool" | "landmark" | "rimPointNumber">,
  i18n: I18n,
): { prompt: string; definition: string } {
  if (rimPointNumber !== undefined) {
    const isOtherHead = landmark === "secondFemoralHeadCenter" || landmark === "contralateralHeadCenter";
    return {
      prompt: i18n.t(isOtherHead ? "measurement:rim.otherHeadPrompt" : "measurement:rim.prompt", {
        number: rimPointNumber,
      }),
      definition: i18n.t("measurement:rim.definition"),
    };
  }
  return {
    prompt: i18n.t("measurement:prompt", { landmark: getLandmarkName(tool, landmark, i18n) }),
    definition: i18n.t(`tools:landmarks.${getPromptKey(tool, landmark)}.definition`),
  };
}

function getPromptKey(tool: ToolKey, landmark: LandmarkKey): LandmarkKey {
  return getTool(tool).promptKeys?.[landmark] ?? landmark;
}

/** Returns "hip centre", in the case that it has inside a sentence. */
export function getLandmarkName(tool: ToolKey, landmark: LandmarkKey, i18n: I18n): string {
  return i18n.t(`tools:landmarks.${getPromptKey(tool, landmark)}.name`);
}
