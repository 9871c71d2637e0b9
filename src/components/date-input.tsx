import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DateFieldProps } from "../core/services/core-services";
import { useServices } from "../core/services/services-context";
import { useToday } from "../hooks/use-today";
import { spacing } from "../theme/tokens";
import { Chip } from "./chip";
import { FieldFrame } from "./field-frame";
import { IconButton } from "./icon-button";

export interface DateInputProps extends DateFieldProps {
  hint?: string;
  error?: string;
  /** Removes the button that clears the date. */
  isRequired?: boolean;
}

/** The platform's date picker with a label, and buttons that set today's date or clear the date. */
export function DateInput({ label, value, onChange, hint, error, isRequired }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const { DateField } = useServices();
  const today = useToday();
  const isInFuture = value !== null && value > today;
  return (
    <FieldFrame label={label} hint={isInFuture ? t("form.dateInFuture") : hint} error={error}>
      <View style={styles.row}>
        <View style={styles.field}>
          <DateField label={label} value={value} onChange={onChange} />
        </View>
        {value === null && <Chip label={t("today")} isSelected={false} onPress={() => onChange(today)} />}
        {value !== null && !isRequired && (
          <IconButton icon={X} label={t("clearDate")} color="textMuted" onPress={() => onChange(null)} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  field: { flex: 1 },
});
