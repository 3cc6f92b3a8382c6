import type { CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';

export function createImportFunctions(context: ServerContext): CloudFunctions {
  return {};
}
