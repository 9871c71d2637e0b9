import type { ReactElement } from "react";
import { ChipGroup } from "../chip";
import type { ChoiceProps } from "../choice";
import { DateInput, type DateInputProps } from "../date-input";
import { FieldFrame } from "../field-frame";
import { TextField, type TextFieldProps } from "../text-field";
import { FieldAnchor } from "./field-anchor";
import { useFormField } from "./use-form-field";

/** The props of a control whose value and error come from the field `name` of the enclosing form. */
type BoundProps<ControlProps> = Omit<ControlProps, "value" | "error" | "onChange"> & { name: string };

export function FormTextField({ name, style, ...textFieldProps }: BoundProps<TextFieldProps>): ReactElement {
  const { value, error, onChange, onBlur } = useFormField<string>(name);
  return (
    <FieldAnchor name={name} style={style}>
      <TextField {...textFieldProps} value={value} error={error} onChangeText={onChange} onBlur={onBlur} />
    </FieldAnchor>
  );
}

export function FormDateField({ name, ...dateInputProps }: BoundProps<DateInputProps>): ReactElement {
  const { value, error, onChange } = useFormField<string | null>(name);
  return (
    <FieldAnchor name={name}>
      <DateInput {...dateInputProps} value={value} error={error} onChange={onChange} />
    </FieldAnchor>
  );
}

export function FormChoiceField({ name, label, options }: BoundProps<ChoiceProps<string>>): ReactElement {
  const { value, onChange } = useFormField<string>(name);
  return (
    <FieldFrame label={label}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
