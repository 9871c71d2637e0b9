import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { usePalette } from "../theme/surface";
import { radii, spacing } from "../theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { TONE_COLORS, type Tone } from "./tone";

interface MessageStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The empty or error state of a whole screen. */
export function MessageState({
  icon,
  tone = "primary",
  title,
  message,
  children,
}: MessageStateProps): ReactElement {
  const palette = usePalette();
  const { content, background } = TONE_COLORS[tone];
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={[styles.iconFrame, { backgroundColor: palette[background] }]}>
        <Icon icon={icon} color={content} size={34} />
      </View>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const CONTENT_WIDTH = 320;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconFrame: { padding: 20, marginBottom: spacing.sm, borderRadius: radii.sheet },
  text: { maxWidth: CONTENT_WIDTH, textAlign: "center" },
  actions: { width: "100%", maxWidth: CONTENT_WIDTH, gap: spacing.sm, marginTop: spacing.gutter },
});
