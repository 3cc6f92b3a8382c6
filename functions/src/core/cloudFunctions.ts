import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError, onCall, onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Actor } from '@/domain/accounts/roles';
import { FUNCTIONS_REGION } from '@/domain/region';

import { authenticateToken } from './authentication';
import type { ServerContext } from './context';
import type { Handler } from './handler';
import { createRefusal } from './refusal';

// An instance serves 80 requests at once, and a district report holds thousands of snapshots,
// which leaves too little of Firebase's default of 256 MiB.
const DEFAULT_OPTIONS = { region: FUNCTIONS_REGION, memory: '512MiB' } as const;
const SCHEDULED_TIMEOUT_SECONDS = 540;

export type CloudFunctions = Record<string, HttpsFunction>;

type RuntimeOptions = Pick<HttpsOptions, 'memory' | 'timeoutSeconds' | 'concurrency'>;
type HttpRequest = Parameters<HttpsFunction>[0];
type HttpResponse = Parameters<HttpsFunction>[1];

export interface HttpCall {
  actor: Actor;
  request: HttpRequest;
  response: HttpResponse;
  now: Date;
}

export function createCallableFunction<TData, TResult>(
  context: ServerContext,
  handler: Handler<TData, TResult>,
  options?: RuntimeOptions,
): HttpsFunction {
  return onCall<TData>({ ...DEFAULT_OPTIONS, ...options }, async ({ auth, data }) => {
    const actor = await authenticateToken(context, auth?.token);
    return handler(context, { actor, data, now: new Date() });
  });
}

/** For binary bodies, which a callable would inflate as base64. Errors have the wire format of a callable. */
export function createHttpFunction(
  context: ServerContext,
  handler: (context: ServerContext, call: HttpCall) => Promise<void>,
  { method, ...options }: RuntimeOptions & { method: 'GET' | 'POST' },
): HttpsFunction {
  return onRequest({ ...DEFAULT_OPTIONS, cors: true, ...options }, async (request, response) => {
    try {
      const actor = await authenticateToken(context, await verifyBearerToken(context, request));
      if (request.method !== method) {
        throw createRefusal('invalidRequest', `HTTP method is ${request.method}; expected ${method}`);
      }
      await handler(context, { actor, request, response, now: new Date() });
    } catch (error) {
      sendError(response, error);
    }
  });
}

export function createScheduledFunction(
  context: ServerContext,
  handler: (context: ServerContext, now: Date) => Promise<void>,
  schedule: string,
): HttpsFunction {
  return onSchedule({ ...DEFAULT_OPTIONS, schedule, timeoutSeconds: SCHEDULED_TIMEOUT_SECONDS }, () =>
    handler(context, new Date()),
  );
}

async function verifyBearerToken(context: ServerContext, request: HttpRequest): Promise<DecodedIdToken | undefined> {
  const idToken = request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (!idToken) return undefined;

  try {
    return await context.auth.verifyIdToken(idToken);
  } catch (error) {
    logger.warn('ID token verification failed', error);
    return undefined;
  }
}

function sendError(response: HttpResponse, error: unknown): void {
  if (error instanceof HttpsError) {
    response.status(error.httpErrorCode.status).json({ error });
    return;
  }
  logger.error('Unhandled error', error);
  response.status(500).json({ error: new HttpsError('internal', 'INTERNAL') });
}
