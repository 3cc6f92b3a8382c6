import type { CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';

export function createAdminFunctions(context: ServerContext): CloudFunctions {
  return {};
}
