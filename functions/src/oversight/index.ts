import { createCallableFunction, createScheduledFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { escalateComplaints } from './escalateComplaints';
import { getDashboard } from './getDashboard';
import { getRankings } from './getRankings';
import { getScorecard } from './getScorecard';

export function createOversightFunctions(context: ServerContext): CloudFunctions {
  return {
    getDashboard: createCallableFunction(context, getDashboard),
    getRankings: createCallableFunction(context, getRankings),
    getScorecard: createCallableFunction(context, getScorecard),
    escalateComplaints: createScheduledFunction(context, escalateComplaints, 'every 15 minutes'),
  };
}
