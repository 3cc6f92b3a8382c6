import type { CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';

export function createFeedbackFunctions(context: ServerContext): CloudFunctions {
  return {};
}
