import { IMPORT_TIMEOUT_SECONDS } from '@/domain/imports/request';

import { createCallableFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { importRecords } from './importRecords';

export function createImportFunctions(context: ServerContext): CloudFunctions {
  return {
    // A call holds its whole file and plan in memory, so it has an instance to itself.
    importRecords: createCallableFunction(context, importRecords, {
      memory: '2GiB',
      concurrency: 1,
      timeoutSeconds: IMPORT_TIMEOUT_SECONDS,
    }),
  };
}
