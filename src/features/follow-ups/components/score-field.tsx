import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { useFormField } from "../../../components/form/use-form-field";
import { IconButton } from "../../../components/icon-button";
import { Slider } from "../../../components/slider";
import { opacities, sizes, spacing } from "../../../theme/tokens";

interface ScoreFieldProps {
  name: string;
  label: string;
  max: number;
  /** The step of the slider. The buttons step by 1. */
  sliderStep: number;
  /** The value that either button gives to an unset score. */
  startValue: number;
  formatValue: (value: number) => string;
}

/** A whole number from 0 to `max`. It stays null until the user sets it, because 0 is a real score. */
export function ScoreField({
  name,
  label,
  max,
  sliderStep,
  startValue,
  formatValue,
}: ScoreFieldProps): ReactElement {
  const { t } = useTranslation("followUps");
  const { value, onChange } = useFormField<number | null>(name);
  const stepValue = (difference: number): void => onChange(value === null ? startValue : value + difference);
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="label" color="textSecondary" style={styles.fill}>
          {label}
        </AppText>
        <AppText
          aria-live="polite"
          variant={value === null ? "body" : "value"}
          color={value === null ? "textMuted" : "text"}
        >
          {value === null ? t("score.unset") : formatValue(value)}
        </AppText>
        {value !== null && (
          <IconButton
            icon={X}
            color="textMuted"
            label={t("score.clear", { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          variant="outlined"
          color="primary"
          label={t("score.decrease", { label })}
          isDisabled={value === 0}
          onPress={() => stepValue(-1)}
        />
        <View style={[styles.fill, value === null && styles.unset]}>
          <Slider
            label={label}
            value={value ?? 0}
            min={0}
            max={max}
            step={sliderStep}
            onChange={onChange}
            // Touching the thumb of an unset slider records 0, for which `onChange` is not called.
            onChangeEnd={value === null ? onChange : undefined}
          />
        </View>
        <IconButton
          icon={Plus}
          variant="outlined"
          color="primary"
          label={t("score.increase", { label })}
          isDisabled={value === max}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  unset: { opacity: opacities.disabled },
});
