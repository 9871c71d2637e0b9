import type { ReactElement } from "react";
import { TextInput } from "react-native";
import type { DateFieldProps } from "../../../src/core/services/core-services";

/** Takes a date as `YYYY-MM-DD` text. */
export function TextDateField({ label, value, onChange }: DateFieldProps): ReactElement {
  return <TextInput aria-label={label} value={value ?? ""} onChangeText={(text) => onChange(text || null)} />;
}
