import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { radius, spacing, tones, TOUCH_TARGET_DP } from '@/styles/tokens';

import { Icon } from './Icon';
import type { StatusAppearance } from './StatusChip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps extends StatusAppearance {
  title: string;
  message?: string;
  onPress?: () => void;
}

/** A tinted card that states something the user should know before reading on. */
export function Notice({ tone, icon, title, message, onPress }: NoticeProps): ReactElement {
  const { text, background } = tones[tone];
  const content = (
    <View aria-live="polite" style={[layout.row, styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} color={text} />
      <View style={layout.fill}>
        <Text variant="label" color={text}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" color={text}>
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={text} />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  notice: { minHeight: TOUCH_TARGET_DP, padding: spacing.md, borderRadius: radius.md },
});
