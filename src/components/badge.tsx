import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../theme/surface";
import { radii, spacing } from "../theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { TONE_COLORS, type Tone } from "./tone";

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { content, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      {icon && <Icon icon={icon} color={content} size={14} />}
      <AppText variant="smallStrong" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
