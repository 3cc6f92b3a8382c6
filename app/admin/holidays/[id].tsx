import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/admin/form/RecordLoader';
import { HolidayForm } from '@/components/admin/records/HolidayForm';
import { holidaySchema } from '@/domain/attendance/holiday';
import { useRouteRecord } from '@/lib/admin/useRouteRecord';

export default function EditHolidayScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRouteRecord('holiday', holidaySchema);
  return (
    <RecordLoader
      title={t('adminRecords.holiday.edit')}
      query={query}
      renderForm={(holiday) => <HolidayForm holiday={holiday} />}
    />
  );
}
