import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { Slider } from "../../../components/slider";
import { spacing } from "../../../theme/tokens";
import { ValueRows } from "../../measurement/components/value-rows";
import { formatValue } from "../../measurement/domain/format-value";
import { ANGLE_KEYS, describeDeformity } from "../domain/plan-description";
import { findNextStep } from "../domain/plan-handles";
import { getBone, type Bone } from "../domain/procedure";
import { SEGMENT_WIDTH_RATIO } from "../domain/segment-layers";
import { useDraft, usePlanner, usePlanSolution } from "../hooks/planner-context";
import { AlignmentTable } from "./alignment-table";
import { WedgeTypeControl } from "./procedure-controls";
import { LdfaControl, TargetPresets } from "./target-controls";

const JOINT_ANGLE_KEYS = { femur: "ldfa", tibia: "mpta" } as const;
const SEGMENT_WIDTH_STEP = 0.1;

/** States which bone is outside its range. */
export function DeformityNote(): ReactElement | null {
  const { sourceLimb, descriptionContext } = usePlanner();
  const text = describeDeformity(sourceLimb.alignment, descriptionContext);
  if (text === null) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}

function WedgeTypeRow({ bone }: { bone: Bone }): ReactElement {
  const { t } = useTranslation("osteotomy");
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.label}>
        {t("wedgeTypes.label", { level: t(`levels.${bone}`) })}
      </AppText>
      <WedgeTypeControl bone={bone} />
    </View>
  );
}

function SourceAngles(): ReactElement {
  const { sourceLimb, descriptionContext } = usePlanner();
  return (
    <Card>
      <ValueRows
        values={ANGLE_KEYS.map((key) => formatValue(key, sourceLimb.alignment[key], descriptionContext))}
      />
    </Card>
  );
}

function AlignmentDetails(): ReactElement | null {
  const { t } = useTranslation("osteotomy");
  const { descriptionContext } = usePlanner();
  const solution = usePlanSolution();
  if (solution === null) return null;
  const jointAngles = solution.cuts.map(({ procedure }) => {
    const key = JOINT_ANGLE_KEYS[getBone(procedure)];
    const value = formatValue(key, solution.after.alignment[key], descriptionContext);
    return { ...value, name: t("valueAfter", { name: value.name }) };
  });
  return (
    <>
      <AlignmentTable solution={solution} />
      {jointAngles.every(({ gauge }) => gauge !== null) && (
        <Card>
          <ValueRows values={jointAngles} />
        </Card>
      )}
    </>
  );
}

function SegmentWidthControl(): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { store } = usePlanner();
  const widthRatio = useDraft((draft) => draft.segmentWidthRatio);
  return (
    <View>
      <AppText variant="bodyStrong">{t("segmentWidth")}</AppText>
      <Slider
        label={t("segmentWidth")}
        value={widthRatio}
        min={SEGMENT_WIDTH_RATIO.min}
        max={SEGMENT_WIDTH_RATIO.max}
        step={SEGMENT_WIDTH_STEP}
        onChange={(segmentWidthRatio) =>
          store.editDraft((draft) => ({ ...draft, segmentWidthRatio }), "move")
        }
        onChangeEnd={store.commitDraft}
      />
    </View>
  );
}

export const PlanDetails = memo(function PlanDetails(): ReactElement {
  const { t } = useTranslation("osteotomy");
  const isPlaced = useDraft((draft) => findNextStep(draft) === null);
  const isDoubleLevel = useDraft((draft) => draft.level === "both");
  return (
    <>
      <TargetPresets />
      {isPlaced && isDoubleLevel && (
        <>
          <LdfaControl />
          <WedgeTypeRow bone="femur" />
          <WedgeTypeRow bone="tibia" />
        </>
      )}
      {!isPlaced && <SourceAngles />}
      {isPlaced && (
        <>
          <DeformityNote />
          <AlignmentDetails />
          <SegmentWidthControl />
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        {t("formulaNote")}
      </AppText>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  label: { minWidth: "28%" },
});
