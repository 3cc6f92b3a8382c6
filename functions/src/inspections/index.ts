import type { CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';

export function createInspectionFunctions(context: ServerContext): CloudFunctions {
  return {};
}
