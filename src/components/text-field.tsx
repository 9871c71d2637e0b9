import { useState, type ReactElement, type Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import { usePalette } from "../theme/surface";
import { MAX_FONT_SCALE } from "../theme/tokens";
import { AppText } from "./app-text";
import { FieldFrame } from "./field-frame";
import { useFieldStyles } from "./field-styles";

export interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  hint?: string;
  error?: string;
  /** A unit shown inside the field, after the text. */
  suffix?: string;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          // Autofill, autocorrection and spell-checking services keep or transmit what is typed.
          autoComplete="off"
          importantForAutofill="no"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix !== undefined && <AppText color="textMuted">{suffix}</AppText>}
      </View>
    </FieldFrame>
  );
}
