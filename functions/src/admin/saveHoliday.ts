import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { holidaySchema } from '@/domain/attendance/holiday';

import { readArea } from '../areas/readArea';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { saveRecord } from './saveRecord';

export const saveHoliday = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: holidaySchema },
  async (context, call) => {
    const { data } = call;
    if (data.districtId !== null) await readArea(context, 'district', data.districtId);

    await saveRecord(context, call, {
      action: 'saveHoliday',
      recordRef: getCollection(context, 'holidays').doc(data.id),
      buildRecord: () => data,
    });
    return {};
  },
);
