import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "../../../components/app-text";
import { Touchable } from "../../../components/touchable";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";

interface OptionTileProps {
  title: string;
  details: string;
  /** Where the text goes: under `children` or beside them. */
  direction: "column" | "row";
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
  direction,
  isSelected,
  isDisabled,
  onPress,
  style,
  children,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  const textStyle = direction === "column" && styles.centeredText;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, styles[direction], isSelected && styles.selected, style]}
    >
      {children}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isSelected ? "onPrimary" : "text"} style={textStyle}>
          {title}
        </AppText>
        <AppText variant="small" color={isSelected ? "onPrimary" : "textMuted"} style={textStyle}>
          {details}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    alignItems: "center",
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  column: { gap: spacing.xxs, padding: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm, padding: spacing.xs },
  texts: { flexShrink: 1 },
  centeredText: { textAlign: "center" },
}));
