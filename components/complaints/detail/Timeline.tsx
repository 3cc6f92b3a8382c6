import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewablePhoto } from '@/components/media/ViewablePhoto';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useTimeline, type TimelineEvent } from '@/lib/complaints/useTimeline';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/tokens';

import { STATUS_APPEARANCES } from '../appearance';

export function Timeline({ complaint }: { complaint: ComplaintView }): ReactElement {
  const { t } = useTranslation();
  const { events, isIncomplete } = useTimeline(complaint);
  const currentPhotoUrl = complaint.resolvedAt ? complaint.resolutionPhotoUrl : null;

  return (
    <Card>
      <View role="list">
        {events.map((event, index) => (
          <TimelineRow
            key={event.id}
            event={event}
            isLast={index === events.length - 1}
            showsPhoto={event.photoUrl !== currentPhotoUrl}
          />
        ))}
      </View>
      {isIncomplete && <IconText icon="cloud-off-outline" text={t('complaintDetail.timelineUnavailable')} />}
    </Card>
  );
}

interface TimelineRowProps {
  event: TimelineEvent;
  isLast: boolean;
  /** False for the current after photo, which the card above already shows. */
  showsPhoto: boolean;
}

function TimelineRow({ event, isLast, showsPhoto }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  const hasLargeText = useHasLargeText();
  const systemTitle = event.toStatus === 'closed' ? t('timeline.autoClosed') : t('timeline.unassigned');
  const title =
    event.actorRole === 'system' ? systemTitle : t(`timeline.${event.toStatus}`, { name: event.assigneeName ?? '' });

  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.iconColumn}>
        {event.isPending ? (
          <IconTile icon="cloud-upload-outline" tone="pending" size={28} isRound />
        ) : (
          <IconTile {...STATUS_APPEARANCES[event.toStatus]} size={28} isRound isFilled />
        )}
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[layout.fill, !isLast && styles.spaced]}>
        <View style={[layout.spreadRow, styles.heading]}>
          <Text variant="label" style={hasLargeText ? layout.shrink : layout.fill}>
            {title}
          </Text>
          <Text variant="caption">{formatPattern(event.at, `d ${t('time.shortMonthPattern')}`)}</Text>
        </View>
        {event.note !== null && <Text variant="caption">{event.note}</Text>}
        {showsPhoto && event.photoUrl !== null && (
          <ViewablePhoto url={event.photoUrl} label={t('complaintDetail.after')} style={styles.photo} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  iconColumn: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  heading: { alignItems: 'flex-start', paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
  photo: { width: 72, height: 72, marginTop: spacing.xs },
});
