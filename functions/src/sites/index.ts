import type { CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';

export function createSiteFunctions(context: ServerContext): CloudFunctions {
  return {};
}
