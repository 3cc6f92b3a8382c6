import { advanceUntilSettled, installFakeClock, waitForDelay } from '@/tests/support/phone/fakeClock';

import { uploadWithStallTimeout } from './uploadWithStallTimeout';

installFakeClock();

/** Uploads over a link that, like a phone's, reports a byte as sent once it is in the socket's buffer. */
async function simulateUpload({ byteCount, kbitPerSecond, bufferByteCount }) {
  async function uploadBytes({ signal, onProgress }) {
    let reportedByteCount = 0;
    for (let receivedByteCount = 0; receivedByteCount < byteCount; receivedByteCount += kbitPerSecond * 125) {
      const bufferedByteCount = Math.min(byteCount, receivedByteCount + bufferByteCount);
      if (bufferedByteCount > reportedByteCount) onProgress(bufferedByteCount);
      reportedByteCount = bufferedByteCount;
      await waitForDelay(1000);
      signal.throwIfAborted();
    }
    return { status: 200, body: '' };
  }

  const startedAtMs = Date.now();
  const request = { url: '', headers: {}, bytes: new Uint8Array(byteCount), onProgress() {} };
  const [{ status }] = await advanceUntilSettled(Promise.allSettled([uploadWithStallTimeout(uploadBytes, request)]));
  return { isDelivered: status === 'fulfilled', seconds: (Date.now() - startedAtMs) / 1000 };
}

it.each([
  { byteCount: 499_000, kbitPerSecond: 50, bufferByteCount: 16_000 },
  { byteCount: 499_000, kbitPerSecond: 50, bufferByteCount: 512_000 },
  { byteCount: 140_000, kbitPerSecond: 20, bufferByteCount: 64_000 },
])('delivers $byteCount bytes at $kbitPerSecond kbit/s through a buffer of $bufferByteCount bytes', async (link) => {
  expect(await simulateUpload(link)).toMatchObject({ isDelivered: true });
});

it('aborts after 15 s without progress', async () => {
  const result = await simulateUpload({ byteCount: 140_000, kbitPerSecond: 0, bufferByteCount: 16_000 });

  expect(result).toEqual({ isDelivered: false, seconds: 15 });
});

it('F9: aborts within 30 s when a dead link buffers a whole photo of the usual size', async () => {
  const result = await simulateUpload({ byteCount: 140_000, kbitPerSecond: 0, bufferByteCount: 512_000 });

  expect(result).toEqual({ isDelivered: false, seconds: 28 });
});
