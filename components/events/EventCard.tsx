import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import type { LocalEvent } from '@/domain/events/event';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/tokens';

import { describeEventDay } from './describeEvent';
import { EventSummary } from './EventSummary';

export function EventCard({ event }: { event: LocalEvent }): ReactElement {
  const formatter = useFormat();
  const startText = `${describeEventDay(event, formatter)}, ${formatter.formatTime(event.startsAt)}`;

  return (
    <Card onPress={() => router.navigate(`/citizen/event/${event.id}`)}>
      <EventSummary event={event} />
      <View style={layout.row}>
        <View style={layout.fill}>
          <IconText icon="clock-outline" text={startText} color={colors.text} />
          <IconText icon="map-marker-outline" text={event.venue[formatter.language]} />
        </View>
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
}
