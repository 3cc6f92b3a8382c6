import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatRate } from '@/lib/i18n/formatFigures';
import { layout } from '@/styles/layout';
import { spacing, tones } from '@/styles/tokens';

interface AttendanceBarProps {
  title: string;
  caption: string;
  /** Null when no attendance is expected. */
  ratePct: number | null;
  onPress?: () => void;
}

/** The attendance rate of a supervisor, a block or a contractor. */
export function AttendanceBar({ title, caption, ratePct, onPress }: AttendanceBarProps): ReactElement {
  const content = (
    <View style={styles.bar}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="label">{title}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
        <Text variant="title">{formatRate(ratePct)}</Text>
        {onPress && <Icon name="chevron-right" />}
      </View>
      <ProgressBar fraction={(ratePct ?? 0) / 100} label={title} color={tones.success.text} />
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
});
