import type { FileStore } from '@/context/device';

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export function createBrowserFileStore(cacheName: string): FileStore {
  const openCache = (): Promise<Cache> => caches.open(cacheName);

  async function readBlob(fileName: string): Promise<Blob | undefined> {
    return (await caches.match(`/${fileName}`, { cacheName }))?.blob();
  }

  return {
    write: async (fileName, bytes) => (await openCache()).put(`/${fileName}`, new Response(bytes)),
    async read(fileName) {
      const blob = await readBlob(fileName);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async getUri(fileName) {
      const blob = await readBlob(fileName);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async remove(fileName) {
      await (await openCache()).delete(`/${fileName}`);
    },
    async list() {
      const requests = await (await openCache()).keys();
      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },
  };
}
