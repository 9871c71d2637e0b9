import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/tokens";
import { AppText } from "./app-text";

interface SectionProps {
  title: string;
  /** A link button at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  content: { gap: spacing.sm },
});
