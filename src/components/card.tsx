import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createStylesHook } from "../theme/surface";
import { radii, spacing } from "../theme/tokens";
import { Touchable } from "./touchable";

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress === undefined) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.card,
  },
}));
