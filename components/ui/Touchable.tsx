import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while pressed or disabled. */
export function Touchable({ style, role = 'button', disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
});
