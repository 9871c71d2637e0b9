import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createStylesHook } from "../theme/surface";
import { radii, sizes, spacing } from "../theme/tokens";
import { AppText } from "./app-text";
import type { ChoiceProps } from "./choice";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Keeps the control as wide as its labels. Yoga otherwise widens it to all the available space. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

const SEGMENT_INSET = 3;
/** The width of a segment beyond that of its label. */
export const SEGMENT_PADDING_WIDTH = 2 * (SEGMENT_INSET + spacing.sm);

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, !isCompact && styles.stretched]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? "onSelection" : "textSecondary"}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: palette.field,
    borderRadius: radii.field,
  },
  stretched: { flexGrow: 1 },
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    padding: SEGMENT_INSET,
    borderRadius: radii.field,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.segment,
  },
  selected: { backgroundColor: palette.selection },
  label: { textAlign: "center" },
}));
