import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Touchable } from "../../../components/touchable";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";
import { ToolDrawing } from "../../measurement/components/drawings/tool-drawing";
import { ANTERIOR_DIRECTIONS, SIDES } from "../../measurement/domain/measurement";
import type { ToolKey } from "../../measurement/domain/tool-keys";
import { useDraftEditor } from "../hooks/use-draft-editor";

interface OrientationQuestionProps {
  tool: ToolKey;
  missingInput: "side" | "anteriorDirection";
}

const DRAWING_SIZE = 64;

/** Asks for the side or the anterior direction, and shows the guide drawing for each answer. */
export function OrientationQuestion({ tool, missingInput }: OrientationQuestionProps): ReactElement {
  const { t } = useTranslation("measurement");
  const styles = useStyles();
  const { changeDrafts } = useDraftEditor();
  const answers =
    missingInput === "side"
      ? SIDES.map((side) => ({ label: t(`fixes.side${side}`), change: { side } }))
      : ANTERIOR_DIRECTIONS.map((anteriorDirection) => ({
          label: t(anteriorDirection === "left" ? "fixes.facesLeft" : "fixes.facesRight"),
          change: { anteriorDirection },
        }));
  return (
    <View style={styles.question}>
      <AppText role="alert" variant="section">
        {t(missingInput === "side" ? "issues.unknownSide" : "issues.unknownAnterior")}
      </AppText>
      <View style={styles.answers}>
        {answers.map(({ label, change }) => (
          <Touchable key={label} onPress={() => changeDrafts(change)} style={styles.answer}>
            <ToolDrawing tool={tool} size={DRAWING_SIZE} {...change} />
            <AppText variant="section" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  question: { gap: spacing.sm },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  answer: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingRight: spacing.sm,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
}));
