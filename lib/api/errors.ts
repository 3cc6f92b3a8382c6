import { z } from 'zod';

import { refusalSchema, type Refusal } from '@/domain/refusals';

/** A failed HTTP function call, with the `code` and `details` that the SDK gives a failed callable. */
export class RequestError extends Error {
  constructor(
    message: string,
    readonly code: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

const FIRESTORE_FAULT_CODES = ['failed-precondition', 'internal', 'resource-exhausted'];

const codedErrorSchema = z.object({ code: z.string() });
const refusedErrorSchema = z.object({ details: refusalSchema });
const errorBodySchema = z.object({
  error: z.object({ status: z.string(), message: z.string(), details: z.unknown().optional() }),
});

/** Throws when `body` is not the server's error format, as with a captive portal's page. */
export function parseErrorBody(body: string): RequestError {
  const { status, message, details } = errorBodySchema.parse(JSON.parse(body)).error;
  return new RequestError(message, `functions/${status.toLowerCase().replace(/_/g, '-')}`, details);
}

export function getErrorCode(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code;
}

/** Returns whether the server answered with a fault of its own, as opposed to not being reached. */
export function isServerFault(error: unknown): boolean {
  // A callable has the code "functions/internal" in both cases. Its message ends in the HTTP status, or in "[0]".
  const hasFaultStatus = error instanceof Error && /\[(429|5\d\d)\]$/.test(error.message);
  return hasFaultStatus || FIRESTORE_FAULT_CODES.includes(getErrorCode(error) ?? '');
}

/** Returns the server's final refusal, or null for an error that a later attempt may not meet. */
export function getRefusal(error: unknown): Refusal | null {
  const refusal = refusedErrorSchema.safeParse(error).data?.details;
  if (refusal) return refusal;
  return getErrorCode(error)?.endsWith('permission-denied') ? { reason: 'notAllowed' } : null;
}
