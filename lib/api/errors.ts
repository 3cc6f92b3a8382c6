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

/** Returns the server's final refusal, or null for an error that a later attempt may not meet. */
export function getRefusal(error: unknown): Refusal | null {
  const refusal = refusedErrorSchema.safeParse(error).data?.details;
  if (refusal) return refusal;
  return getErrorCode(error)?.endsWith('permission-denied') ? { reason: 'notAllowed' } : null;
}
