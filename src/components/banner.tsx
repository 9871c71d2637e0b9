import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { usePalette } from "../theme/surface";
import { radii, spacing } from "../theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { TONE_COLORS } from "./tone";

const TONE_ICONS = { primary: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface BannerProps {
  tone: keyof typeof TONE_ICONS;
  message: string;
  icon?: IconComponent;
  /** Link buttons shown under the message. */
  children?: ReactNode;
}

export function Banner({ tone, message, icon = TONE_ICONS[tone], children }: BannerProps): ReactElement {
  const palette = usePalette();
  const { content, background } = TONE_COLORS[tone];
  const isAlert = tone === "warning" || tone === "danger";

  useEffect(() => {
    // The alert role announces nothing on iOS or Android.
    if (tone === "danger") AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View style={[styles.banner, { backgroundColor: palette[background] }]}>
      <Icon icon={icon} color={content} size={20} />
      <View style={styles.content}>
        <AppText role={isAlert ? "alert" : undefined} color={content}>
          {message}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  content: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.gutter },
});
