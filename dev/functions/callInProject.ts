import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/region';

import { createDevFunctions } from './devFunctions';

/**
 * `callInProject/<projectId>/<functionName>` runs that function on the Firestore data of `projectId`. The Functions
 * emulator serves one project, while each test file has its own.
 */
export const callInProject = onRequest({ region: FUNCTIONS_REGION }, (request, response) => {
  const [, projectId, functionName = ''] = request.path.split('/');
  const cloudFunction = createDevFunctions(getFirestore(initializeApp({ projectId }, projectId)))[functionName];
  if (!cloudFunction) throw new Error(`functionName "${functionName}" is not a Cloud Function`);
  return cloudFunction(request, response);
});
