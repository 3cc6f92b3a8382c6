import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/styles/tokens';

import { IconText } from './IconText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A bold label above an input, with its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" aria-live="polite" accessible>
      <IconText icon="alert-circle-outline" text={message} color={colors.danger} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
