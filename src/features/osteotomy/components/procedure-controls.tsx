import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { ChoiceProps } from "../../../components/choice";
import { SEGMENT_PADDING_WIDTH, SegmentedControl } from "../../../components/segmented-control";
import { MAX_FONT_SCALE, typography } from "../../../theme/tokens";
import { estimateTextWidth } from "../../canvas/domain/text-metrics";
import { setLevel, setWedgeType } from "../domain/draft-edits";
import { LEVELS } from "../domain/plan-draft";
import { WEDGE_TYPES, type Bone } from "../domain/procedure";
import { useDraft, usePlanner } from "../hooks/planner-context";

/** Shares a wrapping row. Without a flex basis, Yoga measures each control at the whole row's width. */
function GrowingControl<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const fontSize = typography.bodyStrong.fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const flexBasis = props.options.reduce(
    (width, { label }) => width + estimateTextWidth(label, fontSize) + SEGMENT_PADDING_WIDTH,
    0,
  );
  return <SegmentedControl {...props} style={{ flexGrow: 1, flexShrink: 1, flexBasis }} />;
}

export function LevelControl(): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { store } = usePlanner();
  const level = useDraft((draft) => draft.level);
  return (
    <GrowingControl
      label={t("levels.label")}
      options={LEVELS.map((value) => ({ value, label: t(`levels.${value}`) }))}
      value={level}
      onChange={(value) => store.editDraft((draft) => setLevel(draft, value))}
    />
  );
}

export function WedgeTypeControl({ bone }: { bone: Bone }): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { store } = usePlanner();
  const wedgeType = useDraft((draft) => draft.wedgeTypes[bone]);
  return (
    <GrowingControl
      label={t("wedgeTypes.label", { level: t(`levels.${bone}`) })}
      options={WEDGE_TYPES.map((value) => ({ value, label: t(`wedgeTypes.${value}`) }))}
      value={wedgeType}
      onChange={(value) => store.editDraft((draft) => setWedgeType(draft, bone, value))}
    />
  );
}
