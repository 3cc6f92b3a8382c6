import { createCallableFunction, createScheduledFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { completeAccountChanges } from './completeAccountChanges';
import { createAccount } from './createAccount';
import { createPasswordLink } from './createPasswordLink';
import { registerCitizen } from './registerCitizen';
import { updateAccount } from './updateAccount';

export function createAccountFunctions(context: ServerContext): CloudFunctions {
  return {
    createAccount: createCallableFunction(context, createAccount),
    updateAccount: createCallableFunction(context, updateAccount),
    createPasswordLink: createCallableFunction(context, createPasswordLink),
    registerCitizen: createCallableFunction(context, registerCitizen),
    completeAccountChanges: createScheduledFunction(context, completeAccountChanges, 'every 15 minutes'),
  };
}
