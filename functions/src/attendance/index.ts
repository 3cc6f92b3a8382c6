import { createCallableFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { getAttendanceReport } from './getAttendanceReport';
import { recordAttendance } from './recordAttendance';
import { voidAttendance } from './voidAttendance';

export function createAttendanceFunctions(context: ServerContext): CloudFunctions {
  return {
    recordAttendance: createCallableFunction(context, recordAttendance),
    voidAttendance: createCallableFunction(context, voidAttendance),
    getAttendanceReport: createCallableFunction(context, getAttendanceReport),
  };
}
