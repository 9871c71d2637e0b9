import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useFieldStyles } from "../../../components/field-styles";
import { Icon } from "../../../components/icon";
import { IconButton } from "../../../components/icon-button";
import { usePalette } from "../../../theme/surface";
import { MAX_FONT_SCALE, sizes, spacing } from "../../../theme/tokens";

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation("cases");
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon icon={Search} color="textMuted" size={20} />
      <TextInput
        role="searchbox"
        aria-label={t("library.search")}
        placeholder={t("library.search")}
        placeholderTextColor={palette.textMuted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[fieldStyles.input, styles.input]}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          label={t("library.clearSearch")}
          color="textMuted"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.search, paddingRight: 0, borderColor: "transparent" },
  input: { paddingVertical: spacing.sm },
});
