import type { ReactElement } from 'react';

import { RecordListScreen } from '@/components/admin/list/RecordListScreen';
import { EventRecordCard } from '@/components/admin/records/recordCards';
import { createEventSource } from '@/lib/admin/recordSources';
import { useRecordList } from '@/lib/admin/useRecordList';
import { useRowAreaLabels } from '@/lib/areas/useAreaLabel';

export default function AdminEventsScreen(): ReactElement {
  const events = useRecordList(createEventSource, ({ title, venue }) => [title.en, title.hi, venue.en, venue.hi]);
  const getAreaLabel = useRowAreaLabels(
    'events',
    events.data?.map(({ areaId }) => areaId),
  );
  return (
    <RecordListScreen
      kind="event"
      list={events}
      lowestAreaType="gp"
      renderItem={(event) => <EventRecordCard event={event} getAreaLabel={getAreaLabel} />}
    />
  );
}
