import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/card";
import { Icon } from "../../../components/icon";
import { spacing } from "../../../theme/tokens";

/** The number of lines of a free text that a card shows. Its editor shows the rest. */
export const PREVIEW_LINE_COUNT = 8;

/** A card that opens the editor of its record. */
export function RecordCard({
  onPress,
  children,
}: {
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.content}>{children}</View>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  content: { flex: 1, gap: spacing.sm },
});
