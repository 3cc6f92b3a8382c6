import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '@/styles/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  title?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, onPress, style }: CardProps): ReactElement {
  const content = (
    <>
      {title !== undefined && (
        <Text variant="title" role="heading">
          {title}
        </Text>
      )}
      {children}
    </>
  );

  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 2px rgba(24, 33, 43, 0.06)',
  },
});
