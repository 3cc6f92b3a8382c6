import type { CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';

export function createEventFunctions(context: ServerContext): CloudFunctions {
  return {};
}
