import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { TOUCH_TARGET_DP, type Tone } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Below the description. */
  children?: ReactNode;
}

export function ListRow({ title, description, icon, tone, trailing, onPress, children }: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <View style={[layout.row, styles.row]}>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} size={44} />}
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        {Boolean(description) && <Text variant="caption">{description}</Text>}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_DP },
});
