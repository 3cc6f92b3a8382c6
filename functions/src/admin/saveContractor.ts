import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { saveContractorSchema } from '@/domain/admin/requests';
import type { Contractor } from '@/domain/contractors/contractor';
import { maskPhoneNumber } from '@/domain/contractors/phoneNumber';

import { assertWithinArea } from '../areas/assertWithinArea';
import { readArea } from '../areas/readArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { assertUnreferenced } from './assertUnreferenced';
import { saveRecord } from './saveRecord';

export const saveContractor = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: saveContractorSchema },
  async (context, call) => {
    const { phoneNumber, ...contractor } = call.data;
    assertWithinArea(call.actor, await readArea(context, 'district', contractor.districtId));
    if (contractor.isArchived) await assertCanArchive(context, contractor.id);
    else await assertUniqueRegistration(context, contractor);

    await saveRecord(context, call, {
      action: 'saveContractor',
      recordRef: getCollection(context, 'contractors').doc(contractor.id),
      buildRecord(storedContractor) {
        if (storedContractor && storedContractor.districtId !== contractor.districtId) {
          throw createRefusal('invalidRequest', `districtId cannot change from "${storedContractor.districtId}"`);
        }
        const phoneMasked = phoneNumber === '' ? storedContractor?.phoneMasked : maskPhoneNumber(phoneNumber);
        if (phoneMasked === undefined) throw createRefusal('invalidRequest', 'A new contractor requires phoneNumber');
        return { ...contractor, phoneMasked };
      },
    });
    return {};
  },
);

function assertCanArchive(context: ServerContext, contractorId: string): Promise<void> {
  return assertUnreferenced(contractorId, [
    getCollection(context, 'projects').where('contractorId', '==', contractorId).where('isArchived', '==', false),
    getCollection(context, 'users').where('contractorId', '==', contractorId).where('isActive', '==', true),
  ]);
}

async function assertUniqueRegistration(
  context: ServerContext,
  { id, districtId, registrationNo }: Omit<Contractor, 'phoneMasked'>,
): Promise<void> {
  const { docs } = await getCollection(context, 'contractors')
    .where('districtId', '==', districtId)
    .where('registrationNo', '==', registrationNo)
    .where('isArchived', '==', false)
    .get();
  if (docs.some((snapshot) => snapshot.id !== id)) {
    throw createRefusal('alreadyExists', `registrationNo "${registrationNo}" already exists in "${districtId}"`);
  }
}
