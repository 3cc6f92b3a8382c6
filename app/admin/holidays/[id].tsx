import type { ReactElement } from 'react';

import { RouteRecordLoader } from '@/components/admin/form/RouteRecordLoader';
import { HolidayForm } from '@/components/admin/records/HolidayForm';
import { holidaySchema } from '@/domain/attendance/holiday';

export default function EditHolidayScreen(): ReactElement {
  return (
    <RouteRecordLoader
      kind="holiday"
      schema={holidaySchema}
      renderForm={(holiday) => <HolidayForm holiday={holiday} />}
    />
  );
}
