import { useContext, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import type { DateFieldProps } from "../../../core/services/core-services";
import { SurfaceContext, usePalette } from "../../../theme/surface";
import { radii, sizes, spacing, typography } from "../../../theme/tokens";

/** A date input orders day and month by the browser's language, so its digits show only while it has focus. */
export function DesktopDateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const palette = usePalette();
  const surface = useContext(SurfaceContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <input
        type="date"
        aria-label={label}
        autoComplete="off"
        max="9999-12-31"
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          boxSizing: "border-box",
          width: "100%",
          minHeight: sizes.field,
          paddingInline: spacing.md,
          border: `1px solid ${palette.border}`,
          borderRadius: radii.field,
          background: palette.field,
          color: isFocused ? palette.text : "transparent",
          colorScheme: surface,
          outlineColor: palette.primary,
          fontFamily: typography.input.fontFamily,
          fontSize: typography.input.fontSize,
        }}
      />
      {!isFocused && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.text]}>
          <AppText variant="input" color={value === null ? "textMuted" : "text"} numberOfLines={1}>
            {value === null ? t("chooseDate") : formatDate(value)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    justifyContent: "center",
    paddingLeft: spacing.md,
    paddingRight: sizes.chip,
    pointerEvents: "none",
  },
});
