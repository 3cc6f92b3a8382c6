import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

import { officialClaimsSchema, type Actor } from '@/domain/accounts/roles';

import { getCollection } from './collections';
import type { ServerContext } from './context';
import { createRefusal } from './refusal';

/** Returns the actor of a verified token. `unauthenticated` carries no reason, so the app refreshes and retries. */
export async function authenticateToken(context: ServerContext, token: DecodedIdToken | undefined): Promise<Actor> {
  if (!token) throw new HttpsError('unauthenticated', 'The request has no valid ID token');

  const { uid } = token;
  if (token.firebase.sign_in_provider === 'anonymous') return { role: 'citizen', uid };

  const claims = officialClaimsSchema.safeParse(token).data;
  const user = (await getCollection(context, 'users').doc(uid).get()).data();
  if (!claims || !user || user.role === 'citizen') {
    throw createRefusal('notAllowed', `uid "${uid}" is neither anonymous nor an official`);
  }
  if (!user.isActive) throw createRefusal('accountInactive', `uid "${uid}" is deactivated`);
  if (claims.accessVersion !== user.accessVersion) {
    throw new HttpsError('unauthenticated', `accessVersion ${claims.accessVersion} is stale; refresh the ID token`);
  }
  return { ...claims, uid };
}
