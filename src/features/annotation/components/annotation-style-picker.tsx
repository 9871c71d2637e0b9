import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "../../../components/touchable";
import { createStylesHook } from "../../../theme/surface";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { ANNOTATION_COLORS, ANNOTATION_WIDTHS, type AnnotationStyle } from "../domain/annotation-style";

interface AnnotationStylePickerProps {
  value: AnnotationStyle;
  onChange: (changes: Partial<AnnotationStyle>) => void;
}

export function AnnotationStylePicker({
  value: { color, width },
  onChange,
}: AnnotationStylePickerProps): ReactElement {
  const { t } = useTranslation("annotation");
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t("color")} style={styles.group}>
        {ANNOTATION_COLORS.map(({ name, value }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={value === color}
            onPress={() => onChange({ color: value })}
            style={styles.option}
          >
            <View style={[styles.swatchRing, value === color && { borderColor: value }]}>
              <View style={[styles.swatch, { backgroundColor: value }]} />
            </View>
          </Touchable>
        ))}
      </View>
      <View role="radiogroup" aria-label={t("width")} style={[styles.group, styles.widths]}>
        {ANNOTATION_WIDTHS.map(({ name, value }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`widths.${name}`)}
            aria-checked={value === width}
            onPress={() => onChange({ width: value })}
            style={[styles.option, value === width && styles.selectedWidth]}
          >
            <View style={[styles.widthSample, { height: value, backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  picker: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs },
  group: { flexGrow: 1, flexDirection: "row" },
  option: {
    flexGrow: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
  },
  swatchRing: { padding: 3, borderWidth: 2, borderColor: "transparent", borderRadius: radii.pill },
  swatch: { width: 26, height: 26, borderRadius: radii.pill },
  widths: { backgroundColor: palette.field, borderRadius: radii.field },
  selectedWidth: { backgroundColor: palette.selection },
  widthSample: { width: 22, borderRadius: radii.pill },
}));
