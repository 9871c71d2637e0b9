import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { Touchable } from "./touchable";

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconComponent;
  onPress: () => void;
  /** Replaces the chevron; null leaves the end of the row empty. */
  trailing?: ReactNode;
  role?: "button" | "radio" | "switch" | "checkbox";
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  onPress,
  trailing,
  role = "button",
  isChecked,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color={isDestructive ? "danger" : "primary"} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? "danger" : "text"}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {trailing === undefined ? <Icon icon={ChevronRight} color="textMuted" size={18} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
