import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SegmentedControl } from "../../../components/segmented-control";
import { setLevel, setWedgeType } from "../domain/draft-edits";
import { LEVELS } from "../domain/plan-draft";
import { WEDGE_TYPES, type Bone } from "../domain/procedure";
import { useDraft, usePlanner } from "../hooks/planner-context";

export function LevelControl(): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { store } = usePlanner();
  const level = useDraft((draft) => draft.level);
  return (
    <SegmentedControl
      label={t("levels.label")}
      options={LEVELS.map((value) => ({ value, label: t(`levels.${value}`) }))}
      value={level}
      onChange={(value) => store.editDraft((draft) => setLevel(draft, value))}
      style={styles.control}
    />
  );
}

export function WedgeTypeControl({ bone }: { bone: Bone }): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { store } = usePlanner();
  const wedgeType = useDraft((draft) => draft.wedgeTypes[bone]);
  return (
    <SegmentedControl
      label={t("wedgeTypes.label", { level: t(`levels.${bone}`) })}
      options={WEDGE_TYPES.map((value) => ({ value, label: t(`wedgeTypes.${value}`) }))}
      value={wedgeType}
      onChange={(value) => store.editDraft((draft) => setWedgeType(draft, bone, value))}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1 } });
