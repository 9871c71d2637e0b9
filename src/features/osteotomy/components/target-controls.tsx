import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Chip } from "../../../components/chip";
import { Icon } from "../../../components/icon";
import { MenuSheet } from "../../../components/modals/menu-sheet";
import { Touchable } from "../../../components/touchable";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { sizes, spacing } from "../../../theme/tokens";
import { setTarget, setTargetMode } from "../domain/draft-edits";
import { TARGET_MODES, type TargetMode } from "../domain/plan-osteotomy";
import { TARGET_PRESETS_PCT } from "../domain/target-rules";
import { useDraft, usePlanner } from "../hooks/planner-context";
import { TargetField } from "./target-field";

function useSelectTargetMode(): (mode: TargetMode) => void {
  const { store, solveDraft } = usePlanner();
  return (mode) => store.editDraft((draft) => setTargetMode(draft, mode, solveDraft(draft)));
}

/** The plan's target, with the menu that selects how it is expressed. */
export function TargetControl(): ReactElement {
  const { t } = useTranslation("osteotomy");
  const targetMode = useDraft((draft) => draft.targetMode);
  const selectMode = useSelectTargetMode();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <TargetField key={targetMode} mode={targetMode}>
        <Touchable aria-expanded={isMenuOpen} onPress={() => setIsMenuOpen(true)} style={styles.modeButton}>
          <AppText variant="bodyStrong">{t(`target.labels.${targetMode}`)}</AppText>
          <Icon icon={ChevronDown} size={sizes.iconSmall} />
        </Touchable>
      </TargetField>
      <MenuSheet
        title={t("target.menuTitle")}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={TARGET_MODES.map((mode) => ({
          title: t(`target.modes.${mode}.title`),
          description: t(`target.modes.${mode}.description`),
          isChecked: mode === targetMode,
          onPress: () => selectMode(mode),
        }))}
      />
    </>
  );
}

/** The target of the DFO in a double-level plan. */
export function LdfaControl(): ReactElement {
  const { t } = useTranslation("osteotomy");
  return (
    <TargetField mode="ldfa">
      <AppText variant="bodyStrong">{t("target.labels.ldfa")}</AppText>
    </TargetField>
  );
}

export function TargetPresets(): ReactElement {
  const { t } = useTranslation("osteotomy");
  const formatter = useFormatter();
  const { store, image } = usePlanner();
  const selectMode = useSelectTargetMode();
  const targetMode = useDraft((draft) => draft.targetMode);
  const selectedPreset = useDraft((draft) =>
    TARGET_PRESETS_PCT.find((preset) => preset === draft.targetValue),
  );
  return (
    <View role="radiogroup" aria-label={t("target.presets")} style={styles.presets}>
      {TARGET_PRESETS_PCT.map((preset) => (
        <Chip
          key={preset}
          role="radio"
          label={`${formatter.formatNumber(preset, Number.isInteger(preset) ? 0 : 1)}%`}
          isSelected={targetMode === "pct" && preset === selectedPreset}
          onPress={() => store.editDraft((draft) => setTarget(draft, "pct", preset))}
        />
      ))}
      <Chip
        role="radio"
        label={t("target.whatIf")}
        isSelected={targetMode === "wedge" || targetMode === "angle"}
        onPress={() => selectMode(image.pxPerMm === null ? "angle" : "wedge")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  modeButton: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  presets: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
