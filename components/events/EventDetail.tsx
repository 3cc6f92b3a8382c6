import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { LocalEvent } from '@/domain/events/event';
import { useFormat } from '@/lib/i18n/useFormat';
import { useCitizenLocation } from '@/lib/session/useIdentity';

import { describeEventDay, describeUnavailability } from './describeEvent';
import { EventSummary } from './EventSummary';

export function EventDetail({ event }: { event: LocalEvent }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { language, formatAreaLabel, formatDate, formatTime } = formatter;
  const area = Object.values(useCitizenLocation()).find(({ id }) => id === event.areaId);
  const unavailability = describeUnavailability(event);

  return (
    <>
      {unavailability !== null && <Notice tone="danger" icon="calendar-remove-outline" title={unavailability} />}
      <Card>
        <EventSummary event={event} />
      </Card>
      <Card>
        <ListRow
          icon="calendar-month-outline"
          title={`${describeEventDay(event, formatter)}, ${formatDate(event.startsAt)}`}
          description={t('events.date')}
        />
        <ListRow icon="clock-outline" title={formatTime(event.startsAt)} description={t('events.time')} />
        <ListRow icon="map-marker-outline" title={event.venue[language]} description={t('events.venue')} />
        {area && (
          <ListRow icon="home-group" title={formatAreaLabel(area.type, area)} description={t('events.audience')} />
        )}
      </Card>
    </>
  );
}
