import type { ReactElement } from 'react';

import { RouteRecordLoader } from '@/components/admin/form/RouteRecordLoader';
import { EventForm } from '@/components/admin/records/EventForm';
import { localEventSchema } from '@/domain/events/event';

export default function EditEventScreen(): ReactElement {
  return (
    <RouteRecordLoader kind="event" schema={localEventSchema} renderForm={(event) => <EventForm event={event} />} />
  );
}
