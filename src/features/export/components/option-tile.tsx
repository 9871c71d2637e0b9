import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { AppText } from "../../../components/app-text";
import { Touchable } from "../../../components/touchable";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";

interface OptionTileProps {
  title: string;
  details: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  /** An icon or a picture. */
  children: ReactNode;
}

export function OptionTile({
  title,
  details,
  isSelected,
  isDisabled,
  onPress,
  style,
  children,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      {children}
      <AppText variant="bodyStrong" color={isSelected ? "onPrimary" : "text"} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="small" color={isSelected ? "onPrimary" : "textMuted"} style={styles.details}>
        {details}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    alignItems: "center",
    padding: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  title: { marginTop: spacing.xs, textAlign: "center" },
  details: { textAlign: "center" },
}));
