import type { ReactElement } from "react";
import { createStylesHook } from "../theme/surface";
import { radii, sizes, type PaletteColor } from "../theme/tokens";
import { Icon, type IconComponent } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `outlined` has a card background, for use over a radiograph. */
  variant?: "plain" | "outlined";
  color?: PaletteColor;
  /** When defined, the button is a switch with this state. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = "text",
  isOn,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === "outlined" && styles.outlined, isOn && styles.on]}
    >
      <Icon icon={icon} color={isOn ? "onPrimary" : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
  },
  outlined: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  on: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
