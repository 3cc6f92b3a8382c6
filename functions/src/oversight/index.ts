import type { CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';

export function createOversightFunctions(context: ServerContext): CloudFunctions {
  return {};
}
