import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { saveProjectSchema } from '@/domain/admin/requests';
import { areaNameSchema, gpPathSchema } from '@/domain/areas/area';

import { readGp } from '../areas/readArea';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { saveRecord } from './saveRecord';

export const saveProject = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: saveProjectSchema },
  async (context, call) => {
    const { data } = call;
    const gp = await readGp(context, data.gpId);
    const contractor = (await getCollection(context, 'contractors').doc(data.contractorId).get()).data();
    if (contractor?.districtId !== gp.districtId || (contractor.isArchived && !data.isArchived)) {
      throw createRefusal(
        'invalidContractor',
        `contractorId "${data.contractorId}" is not active in "${gp.districtId}"`,
      );
    }

    await saveRecord(context, call, {
      action: 'saveProject',
      recordRef: getCollection(context, 'projects').doc(data.id),
      buildRecord: () => ({ ...data, ...gpPathSchema.parse(gp), gpName: areaNameSchema.parse(gp) }),
    });
    return {};
  },
);
