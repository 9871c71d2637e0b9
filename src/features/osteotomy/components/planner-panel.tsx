import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme/tokens";
import { findNextStep } from "../domain/plan-handles";
import { useDraft } from "../hooks/planner-context";
import { CutPrompt } from "./cut-prompt";
import { DeformityNote } from "./plan-details";
import { RejectionBanner, RestoredDraftBanner, WarningBanner } from "./plan-messages";
import { PlanResults } from "./plan-results";
import { LevelControl, WedgeTypeControl } from "./procedure-controls";
import { LdfaControl, TargetControl } from "./target-controls";

/** While a cut is being placed, the panel shows the wedge type and the target of that cut. */
export const PlannerPanel = memo(function PlannerPanel(): ReactElement {
  const step = useDraft(findNextStep);
  const level = useDraft((draft) => draft.level);
  const bone = level === "both" ? step?.bone : level;
  return (
    <View style={styles.panel}>
      <RestoredDraftBanner />
      {step ? <CutPrompt step={step} /> : <PlanResults />}
      {step && <DeformityNote />}
      <RejectionBanner />
      <WarningBanner />
      <View style={styles.controls}>
        <LevelControl />
        {bone && <WedgeTypeControl bone={bone} />}
      </View>
      {level === "both" && bone === "femur" ? <LdfaControl /> : <TargetControl />}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  controls: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
