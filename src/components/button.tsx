import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { createStylesHook, usePalette } from "../theme/surface";
import { radii, sizes, spacing, type PaletteColor } from "../theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "link";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, PaletteColor> = {
  primary: "onPrimary",
  secondary: "onOutline",
  danger: "onDanger",
  link: "primary",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isGray = isDisabled && (variant === "primary" || variant === "danger");
  const color = isGray ? "textMuted" : CONTENT_COLORS[variant];
  const isLink = variant === "link";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isGray && styles.gray, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} size={isLink ? 18 : 20} />}
      <AppText variant={isLink ? "bodyStrong" : "section"} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    minHeight: sizes.button,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: palette.primary },
  secondary: { borderWidth: 1, borderColor: palette.outline },
  danger: { backgroundColor: palette.danger },
  gray: { backgroundColor: palette.divider, opacity: 1 },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: "center" },
}));
