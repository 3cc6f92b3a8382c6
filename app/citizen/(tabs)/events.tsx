import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { EventCard } from '@/components/events/EventCard';
import { TabScreen } from '@/components/navigation/TabScreen';
import { EmptyState } from '@/components/ui/MessageState';
import { useUpcomingEvents } from '@/lib/events/useEvents';
import { useNotificationPrompt } from '@/lib/events/useNotificationPrompt';

export default function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const events = useUpcomingEvents();
  useNotificationPrompt();

  return (
    <TabScreen title={t('tabs.events')}>
      <CachedList
        query={events}
        renderItem={(event) => <EventCard event={event} />}
        emptyState={
          <EmptyState icon="calendar-month" title={t('events.emptyTitle')} message={t('events.emptyMessage')} />
        }
      />
    </TabScreen>
  );
}
