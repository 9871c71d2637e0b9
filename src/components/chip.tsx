import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/surface";
import { radii, sizes, spacing } from "../theme/tokens";
import { AppText } from "./app-text";
import type { ChoiceProps } from "./choice";
import { Icon, type IconComponent } from "./icon";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: "button" | "radio" | "checkbox";
  trailingIcon?: IconComponent;
}

export function Chip({ label, isSelected, onPress, role = "button", trailingIcon }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={sizes.iconSmall} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  touchTarget: {
    maxWidth: "100%",
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
    borderRadius: radii.pill,
  },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  label: { flexShrink: 1 },
}));
