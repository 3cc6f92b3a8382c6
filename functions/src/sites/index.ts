import { createCallableFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { getSiteCodes } from './getSiteCodes';
import { rotateSiteSecret } from './rotateSiteSecret';
import { saveSite } from './saveSite';

export function createSiteFunctions(context: ServerContext): CloudFunctions {
  return {
    saveSite: createCallableFunction(context, saveSite),
    rotateSiteSecret: createCallableFunction(context, rotateSiteSecret),
    getSiteCodes: createCallableFunction(context, getSiteCodes),
  };
}
