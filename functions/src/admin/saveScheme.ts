import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { saveSchemeSchema } from '@/domain/admin/requests';

import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { getChangedFields } from './getChangedFields';
import { saveRecord } from './saveRecord';

export const saveScheme = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: saveSchemeSchema },
  async (context, call) => {
    const { actor, data, now } = call;

    await saveRecord(context, call, {
      action: 'saveScheme',
      recordRef: getCollection(context, 'schemes').doc(data.id),
      // Schemes are state-wide, and every administrator may publish them.
      area: actor,
      buildRecord(storedScheme) {
        const isChanged = Object.keys(getChangedFields(storedScheme, data)).length > 0;
        return storedScheme && !isChanged ? storedScheme : { ...data, updatedAt: now.toISOString() };
      },
    });
    return {};
  },
);
