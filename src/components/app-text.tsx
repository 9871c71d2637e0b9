import { memo, type ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { usePalette } from "../theme/surface";
import { MAX_FONT_SCALE, typography, type PaletteColor, type TextVariant } from "../theme/tokens";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: PaletteColor;
}

/** Memoized, so that the constant texts beside a value that follows a drag do not render with it. */
export const AppText = memo(function AppText({
  variant = "body",
  color = "text",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create(typography);
