import type { CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';

export function createExportFunctions(context: ServerContext): CloudFunctions {
  return {};
}
