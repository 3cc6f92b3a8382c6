import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { colors, TOUCH_TARGET_DP } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <PaperIconButton
      icon={(iconProps) => <Icon name={icon} size={iconProps.size} color={iconProps.color} />}
      size={26}
      iconColor={color}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_DP, height: TOUCH_TARGET_DP, borderRadius: TOUCH_TARGET_DP / 2, margin: 0 },
});
