import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { IconName } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { LocalEvent } from '@/domain/events/event';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors, MAX_BAR_FONT_SCALE, radius, spacing } from '@/styles/tokens';

const EVENT_ICONS: Record<LocalEvent['kind'], IconName> = {
  healthCamp: 'medical-bag',
  workshop: 'human-male-board',
  gramSabha: 'account-group-outline',
  other: 'calendar-star',
};

/** A date tile beside the event's title and kind. */
export function EventSummary({ event }: { event: LocalEvent }): ReactElement {
  const { t } = useTranslation();
  const { language, formatPattern } = useFormat();
  const { primary, primaryContainer } = useTheme().colors;

  return (
    <View style={layout.row}>
      <View style={[styles.date, { backgroundColor: primaryContainer }]}>
        <Text
          variant="captionLabel"
          align="center"
          color={colors.onPrimary}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.month, { backgroundColor: primary }]}
        >
          {formatPattern(event.startsAt, t('time.shortMonthPattern'))}
        </Text>
        <Text variant="metric" align="center" color={primary} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatPattern(event.startsAt, 'd')}
        </Text>
      </View>
      <View style={styles.heading}>
        <Text variant="title">{event.title[language]}</Text>
        <StatusChip tone="verified" icon={EVENT_ICONS[event.kind]} label={t(`eventKinds.${event.kind}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 60, alignSelf: 'flex-start', overflow: 'hidden', borderRadius: radius.sm },
  month: { paddingHorizontal: spacing.xs },
  heading: { flex: 1, gap: spacing.xs },
});
