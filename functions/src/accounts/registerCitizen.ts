import { registerCitizenSchema } from '@/domain/accounts/user';

import { readGp } from '../areas/readArea';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';

/** Creates the citizen's user document, or changes its GP and language. */
export const registerCitizen = defineHandler(
  { roles: ['citizen'], schema: registerCitizenSchema },
  async (context, { actor, data, now }) => {
    const { districtId, blockId, gpId } = await readGp(context, data.gpId);
    const profile = { districtId, blockId, gpId, language: data.language };
    const userRef = getCollection(context, 'users').doc(actor.uid);

    await context.firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(userRef)).exists) {
        transaction.update(userRef, profile);
        return;
      }
      transaction.create(userRef, {
        ...profile,
        id: actor.uid,
        role: 'citizen',
        isAdmin: false,
        pushEnabled: true,
        createdAt: now.toISOString(),
      });
    });
    return {};
  },
);
