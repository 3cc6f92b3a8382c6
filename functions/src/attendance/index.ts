import type { CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';

export function createAttendanceFunctions(context: ServerContext): CloudFunctions {
  return {};
}
