import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { Field, type FieldProps } from './Field';
import type { IconComponent } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface ChoiceChipsProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A labelled group of chips with at most one selected. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceChipsProps<Value>) {
  return (
    <Field {...field}>
      <ChipGroup role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

interface MultiChoiceChipsProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A labelled group of chips with any number selected. */
export function MultiChoiceChips<Value>({
  options,
  values,
  onChange,
  ...field
}: MultiChoiceChipsProps<Value>) {
  function toggleValue(value: Value) {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <Field {...field}>
      <ChipGroup role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            icon={option.icon}
            selected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
