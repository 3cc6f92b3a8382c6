import type { Device, UploadRequest, UploadResponse } from '@/context/device';

import { REQUEST_TIMEOUT_MS } from './timeout';

/** 40 kbit/s. */
const SLOWEST_LINK_BYTES_PER_MS = 5;

/** Aborts an upload that stops making progress, however long the whole upload takes. */
export async function uploadWithStallTimeout(
  uploadBytes: Device['uploadBytes'],
  request: Omit<UploadRequest, 'signal'>,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const startedAtMs = Date.now();
  let timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  function handleProgress(sentByteCount: number): void {
    // Progress counts bytes handed to the socket, whose buffer can hold a whole photo. Allow time for it to drain.
    const drainMs = startedAtMs + sentByteCount / SLOWEST_LINK_BYTES_PER_MS - Date.now();
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), Math.max(REQUEST_TIMEOUT_MS, drainMs));
    request.onProgress(sentByteCount);
  }

  try {
    return await uploadBytes({ ...request, signal: controller.signal, onProgress: handleProgress });
  } finally {
    clearTimeout(timer);
  }
}
