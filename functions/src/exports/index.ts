import { EXPORT_TIMEOUT_SECONDS } from '@/domain/exports/recordExport';

import { createCallableFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { exportRecords } from './exportRecords';

export function createExportFunctions(context: ServerContext): CloudFunctions {
  return {
    // One export at a time has the instance's memory to itself.
    exportRecords: createCallableFunction(context, exportRecords, {
      memory: '512MiB',
      concurrency: 1,
      timeoutSeconds: EXPORT_TIMEOUT_SECONDS,
    }),
  };
}
