import { createCallableFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { submitFeedback } from './submitFeedback';

export function createFeedbackFunctions(context: ServerContext): CloudFunctions {
  return { submitFeedback: createCallableFunction(context, submitFeedback) };
}
