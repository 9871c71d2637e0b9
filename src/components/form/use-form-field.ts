import { useField } from "react-final-form";

interface FormField<Value> {
  value: Value;
  /** Undefined until the user has edited and left the field, or tried to save. */
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

// The default `parse` removes a field from the form's values when its text is empty.
const FIELD_CONFIG = { allowNull: true, parse: (value: unknown) => value };

export function useFormField<Value>(name: string): FormField<Value> {
  const { input, meta } = useField<Value>(name, FIELD_CONFIG);
  const isErrorVisible = meta.submitFailed || (meta.touched && meta.modified);
  return {
    value: input.value,
    error: isErrorVisible ? meta.error : undefined,
    onChange: input.onChange,
    onBlur: input.onBlur,
  };
}
