import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Button } from './Button';
import type { IconName } from './Icon';

/** Bottom padding that lets a list's last item scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE_DP = 96;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton(props: FloatingButtonProps): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: 16,
    boxShadow: '0 3px 8px rgba(24, 33, 43, 0.3)',
  },
});
