import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "../../../components/button";
import { TextField } from "../../../components/text-field";
import { validateNumberInput } from "../../../core/forms/validate-input";
import { MAX_FONT_SCALE, sizes, spacing, typography } from "../../../theme/tokens";
import { KNOWN_LENGTH_RULE } from "../domain/calibration-draft";

interface KnownLengthFormProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Whether the points give a length in pixels. */
  hasSpan: boolean;
  isSaving: boolean;
  onSubmit: () => void;
}

/** The field and Save share one row, so that both fit above the keyboard in landscape. */
export function KnownLengthForm({
  label,
  text,
  onChangeText,
  hasSpan,
  isSaving,
  onSubmit,
}: KnownLengthFormProps): ReactElement {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { fontScale } = useWindowDimensions();
  const labelHeight = typography.label.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  function submitForm(): void {
    setIsSubmitted(true);
    onSubmit();
  }

  return (
    <View style={styles.row}>
      <TextField
        label={label}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={submitForm}
        error={isSubmitted ? validateNumberInput(text, KNOWN_LENGTH_RULE, t) : undefined}
        suffix="mm"
        inputMode="decimal"
        enterKeyHint="done"
        disableFullscreenUI
        selectTextOnFocus
        style={styles.field}
      />
      <Button
        label={t("actions.save")}
        isDisabled={!hasSpan}
        isBusy={isSaving}
        onPress={submitForm}
        style={[styles.button, { marginTop: labelHeight + spacing.xs }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  field: { flex: 1 },
  button: { minWidth: "38%", minHeight: sizes.field },
});
