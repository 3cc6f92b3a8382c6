import { GrpcStatus } from 'firebase-admin/firestore';

/** A rejection handler that makes `create()` succeed when the document exists. */
export function ignoreAlreadyExists(error: { code?: GrpcStatus }): void {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
}
