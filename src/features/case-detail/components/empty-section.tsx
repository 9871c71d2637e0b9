import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { Icon, type IconComponent } from "../../../components/icon";
import { spacing } from "../../../theme/tokens";

/** Says what belongs in a section that has no record yet. */
export function EmptySection({ icon, message }: { icon: IconComponent; message: string }): ReactElement {
  return (
    <Card style={styles.card}>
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
