import { createCallableFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { submitInspection } from './submitInspection';

export function createInspectionFunctions(context: ServerContext): CloudFunctions {
  return { submitInspection: createCallableFunction(context, submitInspection) };
}
