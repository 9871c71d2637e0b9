import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { Chip } from "../../../components/chip";
import type { ChoiceOption } from "../../../components/choice";
import { MenuSheet } from "../../../components/modals/menu-sheet";

interface FilterChipProps<Value> {
  label: string;
  /** The name of the option that removes the filter. */
  anyLabel: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const items = [{ value: null, label: anyLabel }, ...options].map((option) => ({
    title: option.label,
    isChecked: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} items={items} />
    </>
  );
}
