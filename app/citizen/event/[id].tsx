import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedView } from '@/components/data/CachedView';
import { describeEvent, describeUnavailability } from '@/components/events/describeEvent';
import { EventDetail } from '@/components/events/EventDetail';
import { ShareEventButton } from '@/components/events/ShareEventButton';
import { Screen } from '@/components/ui/Screen';
import { SpeakerAction } from '@/components/voice/SpeakerAction';
import { useEvent } from '@/lib/events/useEvents';
import { useFormat } from '@/lib/i18n/useFormat';

export default function EventScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const query = useEvent(useLocalSearchParams<{ id: string }>().id);

  return (
    <Screen
      title={t('events.event')}
      actions={query.data && <SpeakerAction text={describeEvent(query.data, formatter)} />}
      footer={query.data && describeUnavailability(query.data) === null && <ShareEventButton event={query.data} />}
    >
      <CachedView query={query}>{(event) => <EventDetail event={event} />}</CachedView>
    </Screen>
  );
}
