import { createCallableFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { findNearbyComplaints } from './findNearbyComplaints';
import { supportComplaint } from './supportComplaint';

export function createSupportFunctions(context: ServerContext): CloudFunctions {
  return {
    findNearbyComplaints: createCallableFunction(context, findNearbyComplaints),
    supportComplaint: createCallableFunction(context, supportComplaint),
  };
}
