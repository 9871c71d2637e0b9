import Diff from "lucide-react-native/icons/diff";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { useFieldStyles } from "../../../components/field-styles";
import { IconButton } from "../../../components/icon-button";
import { Slider } from "../../../components/slider";
import { parseNumberInput } from "../../../core/forms/parse-number-input";
import { validateNumberInput } from "../../../core/forms/validate-input";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { fonts, MAX_FONT_SCALE, spacing } from "../../../theme/tokens";
import type { EditPhase } from "../../canvas/domain/history";
import { TARGET_RULES, type TargetRuleKey } from "../domain/target-rules";
import { useDraft, usePlanner } from "../hooks/planner-context";

const SLIDER_STEP = 0.5;
const FIELD_WIDTH = 64;
const MIN_SLIDER_WIDTH = 64;

interface TargetFieldProps {
  mode: TargetRuleKey;
  /** The visible label. */
  children: ReactNode;
}

/** A slider and a text field for one value. The plan follows each valid keystroke. */
export function TargetField({ mode, children }: TargetFieldProps): ReactElement {
  const { t, i18n } = useTranslation("osteotomy");
  const formatter = useFormatter();
  const fieldStyles = useFieldStyles();
  const { fontScale } = useWindowDimensions();
  const { store } = usePlanner();
  const draftKey = mode === "ldfa" ? "targetLdfa" : "targetValue";
  const value = useDraft((draft) => draft[draftKey]);
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);
  // The typed text stands until the next edit of the plan.
  useEffect(
    () =>
      store.subscribe(({ history }, previousState) => {
        if (history !== previousState.history) setTypedText(null);
      }),
    [store],
  );

  const rule = TARGET_RULES[mode];
  const label = t(`target.labels.${mode}`);
  const error = typedText === null ? undefined : validateNumberInput(typedText, rule, i18n.t);
  const isInvalid = error !== undefined;
  useEffect(() => (isInvalid ? store.reportInvalidField() : undefined), [isInvalid, store]);

  function changeValue(nextValue: number, phase: EditPhase): void {
    store.editDraft((draft) => ({ ...draft, [draftKey]: nextValue }), phase);
  }

  function changeText(text: string): void {
    const result = parseNumberInput(text, rule);
    if (result.ok) changeValue(result.value, "move");
    setTypedText(text);
  }

  function endTyping(): void {
    setIsFocused(false);
    store.commitDraft();
    setTypedText(isInvalid ? typedText : null);
  }

  return (
    <View>
      {/* Above the field, where neither the keyboard nor the footer covers it. */}
      {isInvalid && (
        <AppText role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </AppText>
      )}
      <View style={styles.row}>
        {children}
        <View style={styles.slider}>
          <Slider
            label={t("target.slider", { label })}
            {...rule.slider}
            step={SLIDER_STEP}
            value={Math.min(rule.slider.max, Math.max(rule.slider.min, value))}
            onChange={(nextValue) => changeValue(nextValue, "move")}
            onChangeEnd={store.commitDraft}
          />
        </View>
        {/* The decimal keypad has no minus key. */}
        {rule.min < 0 && (
          <IconButton
            variant="outlined"
            icon={Diff}
            label={t("target.changeSign")}
            onPress={() => changeValue(0 - value, "end")}
          />
        )}
        <View
          style={[
            fieldStyles.box,
            styles.box,
            { width: FIELD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
            isFocused && fieldStyles.focused,
            isInvalid && fieldStyles.invalid,
          ]}
        >
          <TextInput
            aria-label={label}
            value={typedText ?? formatter.formatNumber(value, 1)}
            inputMode="decimal"
            returnKeyType="done"
            autoComplete="off"
            selectTextOnFocus
            disableFullscreenUI
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={endTyping}
            style={[fieldStyles.input, styles.input]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  slider: { flexGrow: 1, flexBasis: MIN_SLIDER_WIDTH },
  box: { paddingHorizontal: spacing.xs },
  input: { fontFamily: fonts.bodyStrong, textAlign: "center" },
  error: { marginBottom: spacing.xs, textAlign: "right" },
});
