import type { OfficialUser } from '@/domain/accounts/user';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/paging';
import { parseAccount } from './accountAccess';
import { writeAuthAccount } from './authAccounts';
import { returnOpenWork } from './returnOpenWork';

/** Applies the effects of a committed account change that its transaction cannot include. Safe to repeat. */
export async function completeAccountChange(context: ServerContext, account: OfficialUser, now: Date): Promise<void> {
  if (account.openComplaintCount > 0) await returnOpenWork(context, account, now);

  const userRef = getCollection(context, 'users').doc(account.id);
  // The transaction orders concurrent changes, so the claims that Auth keeps are those of the latest document.
  await context.firestore.runTransaction(async (transaction) => {
    const latest = parseAccount(await transaction.get(userRef));
    await writeAuthAccount(context, latest);
    // A later change has open work of its own to return.
    if (latest.accessVersion === account.accessVersion) transaction.update(userRef, { isChangePending: false });
  });
}

/** Completes each change that failed after its commit and that nobody has repeated. */
export function completeAccountChanges(context: ServerContext, now: Date): Promise<void> {
  const pendingAccounts = getCollection(context, 'users').where('isChangePending', '==', true);
  return processInPages(pendingAccounts, (snapshot) => completeAccountChange(context, parseAccount(snapshot), now));
}
