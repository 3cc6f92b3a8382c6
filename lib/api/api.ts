import { runTransaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import type { Api, Backend } from '@/context/backend';
import type { Bytes, Device } from '@/context/device';
import type { Session } from '@/context/session';

import { getErrorCode, parseErrorBody } from './errors';
import { applyTimeout, REQUEST_TIMEOUT_MS } from './timeout';
import { uploadWithStallTimeout } from './uploadWithStallTimeout';

const DOWNLOAD_TIMEOUT_MS = 120_000;

// Functions report an outdated token as unauthenticated; Firestore rules can only deny it.
const STALE_TOKEN_CODES = ['functions/unauthenticated', 'permission-denied'];

const uploadResponseSchema = z.object({ url: z.string() });

interface AuthenticatedBackend extends Backend {
  uid: string;
  headers: Record<string, string>;
}

export function createApi(session: Session, uploadBytes: Device['uploadBytes']): Api {
  async function authenticateOwner(ownerId: string, forceRefresh: boolean): Promise<AuthenticatedBackend> {
    const user = await session.getAuthUser(ownerId);
    const headers = { authorization: `Bearer ${await user.getIdToken(forceRefresh)}` };
    // The SDK sends as whoever is signed in now, who can be another official after a slow token refresh.
    await session.getAuthUser(ownerId);
    return { ...session.getBackend(ownerId), uid: user.uid, headers };
  }

  async function sendRequest<T>(ownerId: string, send: (backend: AuthenticatedBackend) => Promise<T>): Promise<T> {
    try {
      return await send(await applyTimeout(authenticateOwner(ownerId, false)));
    } catch (error) {
      if (!STALE_TOKEN_CODES.includes(getErrorCode(error) ?? '')) throw error;
      return send(await applyTimeout(authenticateOwner(ownerId, true)));
    }
  }

  return {
    callFunction: (ownerId, name, request, timeoutMs = REQUEST_TIMEOUT_MS) =>
      sendRequest(ownerId, async ({ functions }) => {
        const response = await httpsCallable(functions, name, { timeout: timeoutMs })(request);
        return response.data;
      }),

    // A transaction fails while offline. A plain write would wait in the SDK's memory, once for every retry.
    writeDocuments: (ownerId, write) =>
      sendRequest(ownerId, ({ firestore, uid }) =>
        applyTimeout(
          runTransaction(firestore, async (transaction) => write({ transaction, firestore, uid }), { maxAttempts: 1 }),
        ),
      ),

    uploadMedia: (ownerId, { requestId, contentType, bytes, onProgress }) =>
      sendRequest(ownerId, async ({ functionsUrl, headers }) => {
        const response = await uploadWithStallTimeout(uploadBytes, {
          url: `${functionsUrl}/uploadMedia?requestId=${requestId}`,
          headers: { ...headers, 'content-type': contentType },
          bytes,
          onProgress: (sentByteCount) => onProgress(sentByteCount / bytes.length),
        });
        if (response.status !== 200) throw parseErrorBody(response.body);
        return uploadResponseSchema.parse(JSON.parse(response.body)).url;
      }),

    downloadMedia: (ownerId, url, size) =>
      sendRequest(ownerId, ({ functionsUrl, headers }) => {
        const sizeParameter = size === 'thumbnail' ? '&size=thumbnail' : '';
        const downloadUrl = `${functionsUrl}/getMedia?url=${encodeURIComponent(url)}${sizeParameter}`;
        return applyTimeout(fetchBytes(downloadUrl, headers), DOWNLOAD_TIMEOUT_MS);
      }),
  };
}

async function fetchBytes(url: string, headers: Record<string, string>): Promise<Bytes> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw parseErrorBody(await response.text());
  return new Uint8Array(await response.arrayBuffer());
}
