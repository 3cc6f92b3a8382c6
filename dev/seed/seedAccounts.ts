import { subDays } from 'date-fns/subDays';

import { officialClaimsSchema, type OfficialActor } from '@/domain/accounts/roles';
import { createOfficialUid } from '@/functions/src/accounts/authAccounts';
import { provisionAccount } from '@/functions/src/accounts/provisionAccount';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';

import { TEST_LOGINS, TEST_PASSWORD, type TestLoginName } from '../testLogins';

// Older than every other seeded record, so that the supervisors' postings cover them all.
const ACCOUNT_AGE_DAYS = 45;

export async function seedAccounts(context: ServerContext, now: Date): Promise<void> {
  for (const account of Object.values(TEST_LOGINS)) {
    const user = await provisionAccount(context, account, { actorId: null, now: subDays(now, ACCOUNT_AGE_DAYS) });
    await context.auth.updateUser(user.id, { password: TEST_PASSWORD });
  }
}

/** Returns a seeded official as the `actor` of a handler call. */
export async function readSeededActor(context: ServerContext, loginName: TestLoginName): Promise<OfficialActor> {
  const uid = createOfficialUid(TEST_LOGINS[loginName].officialId);
  const snapshot = await getCollection(context, 'users').doc(uid).get();
  return { ...officialClaimsSchema.parse(snapshot.data()), uid };
}
