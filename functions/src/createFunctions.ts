import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccountFunctions } from './accounts';
import { createComplaintFunctions } from './complaints';
import type { CloudFunctions } from './core/cloudFunctions';
import type { ServerContext, ServerServices } from './core/context';
import { createMediaFunctions } from './media';

/** Returns every Cloud Function by its deployed name. The entry must have initialised the default Firebase app. */
export function createFunctions(services: ServerServices): CloudFunctions {
  const context: ServerContext = { ...services, firestore: getFirestore(), auth: getAuth() };

  return {
    ...createAccountFunctions(context),
    ...createComplaintFunctions(context),
    ...createMediaFunctions(context),
  };
}
