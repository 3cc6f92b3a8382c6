import { createCallableFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { createAccount } from './createAccount';
import { registerCitizen } from './registerCitizen';

export function createAccountFunctions(context: ServerContext): CloudFunctions {
  return {
    createAccount: createCallableFunction(context, createAccount),
    registerCitizen: createCallableFunction(context, registerCitizen),
  };
}
