import { createCallableFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { getContractorSummary } from './getContractorSummary';

export function createContractorFunctions(context: ServerContext): CloudFunctions {
  return { getContractorSummary: createCallableFunction(context, getContractorSummary) };
}
