import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';

interface StepperProps {
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
  /** The current value. */
  children: ReactNode;
}

/** Previous and next buttons around a day, month or year. */
export function Stepper({ previousLabel, nextLabel, hasNext, onStep, children }: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton icon="chevron-right" label={nextLabel} isDisabled={!hasNext} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flexGrow: 1, flexShrink: 1 },
});
