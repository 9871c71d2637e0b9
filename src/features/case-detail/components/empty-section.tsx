import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { Icon, type IconComponent } from "../../../components/icon";
import { spacing } from "../../../theme/tokens";

interface EmptySectionProps {
  icon: IconComponent;
  message: string;
  /** Adds the first record. */
  onPress: () => void;
}

/** Says what belongs in a section that has no record yet. */
export function EmptySection({ icon, message, onPress }: EmptySectionProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon icon={icon} color="textMuted" />
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  message: { flex: 1 },
});
