import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { sizes, spacing } from "../theme/tokens";

interface ScrollBodyProps {
  maxWidth?: number;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** The scrolling, centered column of a record screen. */
export function ScrollBody({ maxWidth = sizes.formMaxWidth, children, ref }: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: "100%", alignSelf: "center", gap: spacing.gutter, padding: spacing.gutter },
});
