import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldFrame } from "../../../components/field-frame";
import { RowGroup } from "../../../components/row-group";
import { SegmentedControl } from "../../../components/segmented-control";
import { SwitchRow } from "../../../components/switch-row";
import { spacing } from "../../../theme/tokens";
import { hasSide } from "../domain/draft";
import { isHeadLandmark } from "../domain/landmarks";
import { SIDES, SUPERIOR_DIRECTIONS, VERTEBRAL_LEVELS, type Measurement } from "../domain/measurement";
import type { DraftChange } from "../domain/placement";
import { getTool } from "../domain/tool-registry";
import { LevelPicker } from "./level-picker";

interface DraftOptionsProps {
  draft: Pick<Measurement, "id" | "tool" | "side" | "anteriorDirection" | "options" | "groupId">;
  onChange: (change: DraftChange) => void;
}

/** The end vertebrae of a curve. Each row offers only the levels that the other allows. */
function CurveLevels({ draft, onChange }: DraftOptionsProps): ReactElement {
  const { t } = useTranslation("measurement");
  const { upperLevel, lowerLevel } = draft.options;
  return (
    <>
      <LevelPicker
        label={t("options.upperLevel")}
        levels={VERTEBRAL_LEVELS.slice(0, lowerLevel ? VERTEBRAL_LEVELS.indexOf(lowerLevel) : -1)}
        value={upperLevel}
        onChange={(level) => onChange({ draftId: draft.id, options: { upperLevel: level } })}
      />
      <LevelPicker
        label={t("options.lowerLevel")}
        levels={VERTEBRAL_LEVELS.slice(upperLevel ? VERTEBRAL_LEVELS.indexOf(upperLevel) + 1 : 1)}
        value={lowerLevel}
        onChange={(level) => onChange({ draftId: draft.id, options: { lowerLevel: level } })}
      />
    </>
  );
}

/** Everything besides its points that the user can set on a draft. */
export function DraftOptions({ draft, onChange }: DraftOptionsProps): ReactElement {
  const { t } = useTranslation("measurement");
  const { id: draftId, options } = draft;
  const tool = getTool(draft.tool);
  // Not every turned film raises the question: two S1 corners, or an inverted heel, cannot reveal it.
  const dependsOnGravity = (tool.group === "spine" && !tool.isSpinalCurve) || tool.uprightCheck !== undefined;
  const offersSuperior =
    dependsOnGravity && (draft.groupId === null || options.superiorDirection !== undefined);
  const switches = [
    { option: "usesHeadCircle", isOffered: tool.landmarks.some(isHeadLandmark) },
    { option: "hasSecondHead", isOffered: tool.landmarks.includes("secondFemoralHeadCenter") },
    { option: "usesSupplement", isOffered: tool.isSpinalCurve },
    { option: "isMirrored", isOffered: tool.needs === "side" || tool.sideCheck !== undefined },
  ] as const;
  const offeredSwitches = switches.filter(({ isOffered }) => isOffered);

  return (
    <View style={styles.options}>
      {hasSide(tool) && (
        <FieldFrame label={t("options.side")}>
          <SegmentedControl
            label={t("options.side")}
            options={SIDES.map((value) => ({ value, label: t(`fixes.side${value}`) }))}
            value={draft.side}
            onChange={(side) => onChange({ draftId, side })}
          />
        </FieldFrame>
      )}
      {tool.needs === "anteriorDirection" && draft.groupId === null && (
        <FieldFrame label={t("options.anterior")}>
          <SegmentedControl
            label={t("options.anterior")}
            options={[
              { value: "left", label: t("fixes.facesLeft") },
              { value: "right", label: t("fixes.facesRight") },
            ]}
            value={draft.anteriorDirection}
            onChange={(anteriorDirection) => onChange({ draftId, anteriorDirection })}
          />
        </FieldFrame>
      )}
      {offersSuperior && (
        <FieldFrame label={t("options.superior")}>
          <SegmentedControl
            label={t("options.superior")}
            options={SUPERIOR_DIRECTIONS.map((value) => ({ value, label: t(`fixes.${value}`) }))}
            value={options.superiorDirection ?? "top"}
            onChange={(superiorDirection) => onChange({ options: { superiorDirection } })}
          />
        </FieldFrame>
      )}
      {tool.isSpinalCurve && <CurveLevels draft={draft} onChange={onChange} />}
      {offeredSwitches.length > 0 && (
        <RowGroup>
          {offeredSwitches.map(({ option }) => (
            <SwitchRow
              key={option}
              title={t(`options.${option}`)}
              isOn={options[option] ?? false}
              onChange={(isOn) => onChange({ draftId, options: { [option]: isOn } })}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
