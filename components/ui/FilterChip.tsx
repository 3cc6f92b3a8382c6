import type { ReactElement } from 'react';

import { Chip } from './Chips';

interface FilterChipProps {
  label: string;
  /** Null or undefined while the filter is unset. */
  valueLabel: string | null | undefined;
  onOpen: () => void;
  onClear: () => void;
}

/** An unset filter opens its picker. A set one shows its value, and a press clears it. */
export function FilterChip({ label, valueLabel, onOpen, onClear }: FilterChipProps): ReactElement {
  if (valueLabel) return <Chip icon="close" label={valueLabel} isSelected onPress={onClear} />;
  return <Chip icon="chevron-down" label={label} isSelected={false} onPress={onOpen} />;
}
