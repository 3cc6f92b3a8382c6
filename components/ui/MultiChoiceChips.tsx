import type { ReactElement } from 'react';

import { Chip, ChipGroup } from './Chips';

interface MultiChoiceChipsProps<Value> {
  options: { value: Value; label: string }[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceChips<Value extends string>({
  options,
  values,
  onChange,
}: MultiChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipGroup>
      {options.map(({ value, label }) => {
        const isSelected = values.includes(value);
        return (
          <Chip
            key={value}
            label={label}
            icon={isSelected ? 'check' : undefined}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? values.filter((other) => other !== value) : [...values, value])}
          />
        );
      })}
    </ChipGroup>
  );
}
