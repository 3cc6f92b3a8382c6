import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { queryStateAdministrators } from '@/functions/src/accounts/accountAccess';
import type { ServerContext } from '@/functions/src/core/context';
import { createFirestoreMediaStore } from '@/functions/src/media/firestoreMediaStore';
import { createFirestorePushSender } from '@/functions/src/notifications/firestorePushSender';

import { connectToProject } from './connectToProject';

const SAMPLED_ADMINISTRATOR_COUNT = 10;

function getOfficialEmailDomain(): string {
  const domain = process.env.OFFICIAL_EMAIL_DOMAIN?.toLowerCase() ?? '';
  if (!/^[a-z0-9-]+(\.[a-z0-9-]+)+$/.test(domain)) {
    throw new Error(`Set OFFICIAL_EMAIL_DOMAIN to the domain that the app and functions use; received "${domain}".`);
  }
  return domain;
}

/** Connects to the project that the environment names, with the services of the deployed functions, and prints it. */
export function createOperatorContext(): ServerContext {
  console.log(`Project: ${connectToProject()}`);
  const firestore = getFirestore();
  return {
    firestore,
    auth: getAuth(),
    pushSender: createFirestorePushSender(firestore),
    mediaStore: createFirestoreMediaStore(firestore),
    getOfficialEmailDomain,
  };
}

/** Refuses settings under which new accounts could not sign in, before a command writes any. */
export async function assertAccountSettings(context: ServerContext): Promise<void> {
  if (Boolean(process.env.FIRESTORE_EMULATOR_HOST) !== Boolean(process.env.FIREBASE_AUTH_EMULATOR_HOST)) {
    throw new Error('Set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither.');
  }

  const domain = context.getOfficialEmailDomain();
  const { docs } = await queryStateAdministrators(context).limit(SAMPLED_ADMINISTRATOR_COUNT).get();
  const { users } = await context.auth.getUsers(docs.map(({ id }) => ({ uid: id })));
  if (users.length > 0 && !users.some(({ email }) => email?.endsWith(`@${domain}`))) {
    throw new Error(`OFFICIAL_EMAIL_DOMAIN "${domain}" is not the domain of the administrator "${users[0]?.email}".`);
  }
}
