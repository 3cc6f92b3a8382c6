import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/admin/form/RecordLoader';
import { EventForm } from '@/components/admin/records/EventForm';
import { localEventSchema } from '@/domain/events/event';
import { useRouteRecord } from '@/lib/admin/useRouteRecord';

export default function EditEventScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRouteRecord('event', localEventSchema);
  return (
    <RecordLoader
      title={t('adminRecords.event.edit')}
      query={query}
      renderForm={(event) => <EventForm event={event} />}
    />
  );
}
