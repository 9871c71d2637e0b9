import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";

interface StepPromptProps {
  /** Counts from 0. A value of `stepCount` means that every point is placed. */
  stepIndex: number;
  stepCount: number;
  title: string;
  description?: string;
  /** A square of `STEP_DRAWING_SIZE`. */
  drawing?: ReactNode;
}

/** Also the height of a prompt with two lines of description, so that the panel's height is constant. */
export const STEP_DRAWING_SIZE = 80;

export function StepPrompt({
  stepIndex,
  stepCount,
  title,
  description,
  drawing,
}: StepPromptProps): ReactElement {
  const { t } = useTranslation("canvas");
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.prompt}>
      <View aria-hidden style={styles.progress}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.step, index < stepIndex && styles.done, index === stepIndex && styles.current]}
          />
        ))}
      </View>
      <View style={styles.row}>
        {Boolean(drawing) && <View style={styles.drawing}>{drawing}</View>}
        <View style={styles.text}>
          {stepIndex < stepCount && (
            <AppText variant="caption" color="textSecondary">
              {t("step", { number: stepIndex + 1, total: stepCount })}
            </AppText>
          )}
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  prompt: { gap: spacing.md },
  progress: { flexDirection: "row", gap: spacing.xs },
  step: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: palette.track },
  done: { backgroundColor: palette.primary },
  current: { backgroundColor: palette.text },
  row: { minHeight: STEP_DRAWING_SIZE, flexDirection: "row", alignItems: "center", gap: spacing.md },
  drawing: {
    width: STEP_DRAWING_SIZE,
    height: STEP_DRAWING_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: palette.card,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
}));
