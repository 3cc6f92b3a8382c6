import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { createEventFormSchema, getEventFormValues } from '@/domain/admin/eventForm';
import { AREA_TYPES } from '@/domain/areas/area';
import { EVENT_KINDS, type LocalEvent } from '@/domain/events/event';
import { useRouteArea } from '@/lib/admin/useRouteArea';
import { useNewRecord } from '@/lib/admin/useNewRecord';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

import { FormAreaField } from '../form/FormAreaField';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormDateField } from '../form/FormDateField';
import { EMPTY_TEXT, FormLocalizedField } from '../form/FormLocalizedField';
import { FormTimeField } from '../form/FormTimeField';
import { RecordFormScreen } from '../form/RecordFormScreen';

export function EventForm({ event }: { event?: LocalEvent }): ReactElement {
  const { t } = useTranslation();
  const newRecord = useNewRecord();
  const initialArea = useRouteArea();
  const form = useValidatedForm(
    createEventFormSchema(event),
    event
      ? getEventFormValues(event)
      : { ...newRecord, areaType: 'gp' as const, areaId: initialArea.gpId, title: EMPTY_TEXT, venue: EMPTY_TEXT },
  );
  const { control } = form;
  const areaType = useWatch({ control, name: 'areaType' });

  return (
    <RecordFormScreen kind="event" record={event} form={form}>
      <Card>
        <FormChoiceField
          control={control}
          name="kind"
          label={t('adminFields.kind')}
          options={EVENT_KINDS.map((value) => ({ value, label: t(`eventKinds.${value}`) }))}
        />
        <FormLocalizedField control={control} name="title" label={t('adminFields.title')} />
      </Card>
      <Card>
        <FormDateField control={control} name="date" label={t('adminFields.date')} canSelectFuture />
        <FormTimeField control={control} name="time" label={t('adminFields.time')} />
        <FormLocalizedField control={control} name="venue" label={t('adminFields.venue')} />
      </Card>
      <Card>
        <FormChoiceField
          control={control}
          name="areaType"
          label={t('adminRecords.event.audience')}
          options={AREA_TYPES.map((value) => ({ value, label: t(`areaTypes.${value}`) }))}
          onChange={(type) => form.setValue('areaId', initialArea[`${type}Id`] ?? '', { shouldDirty: true })}
        />
        <FormAreaField control={control} name="areaId" type={areaType} label={t(`areaTypes.${areaType}`)} />
        <IconText
          icon="bell-outline"
          text={t(event?.notifiedAt ? 'adminRecords.event.notified' : 'adminRecords.event.willNotify')}
        />
      </Card>
    </RecordFormScreen>
  );
}
