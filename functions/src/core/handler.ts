import { z } from 'zod';

import type { Actor, Role } from '@/domain/accounts/roles';

import type { ServerContext } from './context';
import { createRefusal } from './refusal';
import { replaceLoneSurrogates } from './replaceLoneSurrogates';

export interface Call<TData, TRole extends Role = Role> {
  actor: Actor & { role: TRole };
  data: TData;
  now: Date;
}

export type Handler<TData, TResult> = (context: ServerContext, call: Call<TData>) => Promise<TResult>;

interface HandlerOptions<TSchema, TRole> {
  roles: readonly TRole[];
  requiresAdmin?: boolean;
  schema: TSchema;
}

function hasRole<TRole extends Role>(actor: Actor, roles: readonly TRole[]): actor is Actor & { role: TRole } {
  return roles.some((role) => role === actor.role);
}

/** Wraps `handleCall` in its role check and request validation, so that direct callers get the checks that HTTP gets. */
export function defineHandler<TSchema extends z.ZodType, TRole extends Role, TResult>(
  { roles, requiresAdmin = false, schema }: HandlerOptions<TSchema, TRole>,
  handleCall: (context: ServerContext, call: Call<z.output<TSchema>, TRole>) => Promise<TResult>,
): Handler<z.input<TSchema>, TResult> {
  return async (context, { actor, data, now }) => {
    if (requiresAdmin && (actor.role === 'citizen' || !actor.isAdmin)) {
      throw createRefusal('notAllowed', 'This function requires the isAdmin claim');
    }
    if (!hasRole(actor, roles)) {
      throw createRefusal('notAllowed', `This function requires one of the roles ${roles.join(', ')}`);
    }
    const parsed = schema.safeParse(data);
    if (!parsed.success) throw createRefusal('invalidRequest', z.prettifyError(parsed.error));

    return handleCall(context, { actor, data: replaceLoneSurrogates(parsed.data), now });
  };
}
