import type { ReactElement } from 'react';

import { RecordListScreen } from '@/components/admin/list/RecordListScreen';
import { HolidayRecordCard } from '@/components/admin/records/recordCards';
import { createHolidaySource } from '@/lib/admin/recordSources';
import { useRecordList } from '@/lib/admin/useRecordList';
import { useRowAreaLabels } from '@/lib/areas/useAreaLabel';

export default function AdminHolidaysScreen(): ReactElement {
  const holidays = useRecordList(createHolidaySource, ({ name, date }) => [name.en, name.hi, date]);
  const getAreaLabel = useRowAreaLabels(
    'holidays',
    holidays.data?.map(({ districtId }) => districtId),
  );
  return (
    <RecordListScreen
      kind="holiday"
      list={holidays}
      lowestAreaType="district"
      renderItem={(holiday) => <HolidayRecordCard holiday={holiday} getAreaLabel={getAreaLabel} />}
    />
  );
}
