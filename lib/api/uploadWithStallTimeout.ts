import type { Device, UploadRequest, UploadResponse } from '@/context/device';

import { REQUEST_TIMEOUT_MS } from './timeout';

/** 40 kbit/s. */
const SLOW_LINK_BYTES_PER_MS = 5;

/** Aborts an upload that stops making progress, however long the whole upload takes. */
export async function uploadWithStallTimeout(
  uploadBytes: Device['uploadBytes'],
  request: Omit<UploadRequest, 'signal'>,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const startedAtMs = performance.now();
  let timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  function handleProgress(sentByteCount: number): void {
    const elapsedMs = performance.now() - startedAtMs;
    // Progress counts bytes handed to the socket, whose buffer can hold a whole photo. Allow time for it to drain.
    const drainMs = sentByteCount / SLOW_LINK_BYTES_PER_MS - elapsedMs;
    // No event follows the last byte. On a still slower link, a buffer that was slow to fill is as slow to drain.
    const stallMs = REQUEST_TIMEOUT_MS + (sentByteCount < request.bytes.length ? 0 : elapsedMs);
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), Math.max(stallMs, drainMs));
    request.onProgress(sentByteCount);
  }

  try {
    return await uploadBytes({ ...request, signal: controller.signal, onProgress: handleProgress });
  } finally {
    clearTimeout(timer);
  }
}
