import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";
import { usePalette } from "../theme/surface";
import { sizes, type PaletteColor } from "../theme/tokens";

/** A Lucide icon, or a drawn icon with the same props. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  color?: PaletteColor;
  size?: number;
}

export function Icon({ icon: Glyph, color = "text", size = sizes.icon }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} strokeWidth={sizes.iconStroke} />
    </View>
  );
}
