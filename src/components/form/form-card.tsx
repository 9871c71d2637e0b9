import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/tokens";
import { AppText } from "../app-text";
import { Card } from "../card";

/** A group of related fields. */
export function FormCard({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="section">
          {title}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.gutter } });
