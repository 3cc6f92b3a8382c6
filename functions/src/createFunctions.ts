import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { createAccountFunctions } from './accounts';
import { createAdminFunctions } from './admin';
import { createAttendanceFunctions } from './attendance';
import { createComplaintFunctions } from './complaints';
import { createContractorFunctions } from './contractors';
import type { CloudFunctions } from './core/cloudFunctions';
import type { ServerContext, ServerServices } from './core/context';
import { createEventFunctions } from './events';
import { createExportFunctions } from './exports';
import { createFeedbackFunctions } from './feedback';
import { createImportFunctions } from './imports';
import { createInspectionFunctions } from './inspections';
import { createMediaFunctions } from './media';
import { createOversightFunctions } from './oversight';
import { createSiteFunctions } from './sites';
import { createSupportFunctions } from './supports';

/** Returns every Cloud Function by its deployed name. The entry must have initialised the default Firebase app. */
export function createFunctions(services: ServerServices, firestore: Firestore = getFirestore()): CloudFunctions {
  const context: ServerContext = { ...services, firestore, auth: getAuth() };

  return {
    ...createAccountFunctions(context),
    ...createAdminFunctions(context),
    ...createAttendanceFunctions(context),
    ...createComplaintFunctions(context),
    ...createContractorFunctions(context),
    ...createEventFunctions(context),
    ...createExportFunctions(context),
    ...createFeedbackFunctions(context),
    ...createImportFunctions(context),
    ...createInspectionFunctions(context),
    ...createMediaFunctions(context),
    ...createOversightFunctions(context),
    ...createSiteFunctions(context),
    ...createSupportFunctions(context),
  };
}
