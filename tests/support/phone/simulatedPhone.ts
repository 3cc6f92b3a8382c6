import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { createStore } from 'zustand';

import { DEV_PROJECT_ID, EMULATOR_PORTS } from '@/dev/emulators';
import { sendWithFault, type NetworkFault } from '@/dev/networkFaults';
import { createApi } from '@/lib/api/api';
import { createTransport } from '@/lib/queue/transport';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';

import { advanceUntilSettled, waitForDelay } from './fakeClock';
import { createFakeServer } from './fakeServer';
import { createMemoryStorage } from './memoryStorage';
import type { ComplaintOptions } from './queuedComplaint';
import { createQueueHost } from './queueHost';

const STORAGE_WRITE_MS = 20;
const TOKEN_MS = 20;
const ONE_WAY_LATENCY_MS = 100;

function createBackend(appName: string) {
  // No request leaves the process, because `fetch` is replaced.
  const functionsUrl = `http://127.0.0.1:${EMULATOR_PORTS.functions}/${appName}`;
  return { functionsUrl, functions: getFunctions(initializeApp({ projectId: DEV_PROJECT_ID }, appName), functionsUrl) };
}
const citizenBackend = createBackend('citizen');
const officialBackend = createBackend('official');

function createFakeSession() {
  const store = createStore(() => ({ official: null }));
  return {
    store,
    getBackend: (ownerId: string) => (ownerId === CITIZEN_OWNER_ID ? citizenBackend : officialBackend),
    async getAuthUser(uid: string) {
      if (![CITIZEN_OWNER_ID, store.getState().official?.id].includes(uid)) throw new Error(`"${uid}" is signed out`);
      return { uid, getIdToken: () => waitForDelay(TOKEN_MS).then(() => uid) };
    },
  };
}

function createSlowStorage() {
  const storage = createMemoryStorage();
  return {
    ...storage,
    setItem: (key, value) => storage.setItem(key, value).then(() => waitForDelay(STORAGE_WRITE_MS)),
  };
}

/** The app's queue, transport and API client, with a fake server behind a faulty link. It needs `installFakeClock`. */
export function createSimulatedPhone(server = createFakeServer()) {
  const session = createFakeSession();
  const link = {
    /** Applied to the next requests, one each. */
    nextFaults: [] as (NetworkFault | null)[],
    /** Applied once `nextFaults` is empty. */
    fault: null as NetworkFault | null,
    /** The photo or the note of each request that the phone has started. */
    requests: [] as string[],
  };

  function sendOverLink(description: string, handleRequest) {
    link.requests.push(description);
    return sendWithFault(link.nextFaults.length > 0 ? link.nextFaults.shift() : link.fault, async () => {
      await waitForDelay(ONE_WAY_LATENCY_MS);
      const response = handleRequest();
      await waitForDelay(ONE_WAY_LATENCY_MS);
      return response;
    });
  }

  async function uploadBytes({ url, headers, bytes, signal }) {
    const callerId = headers.authorization.replace('Bearer ', '');
    const requestId = new URL(url).searchParams.get('requestId');
    const content = Buffer.from(bytes).toString();
    const { status, json } = await Promise.race([
      sendOverLink(content, () => server.uploadMedia(callerId, requestId, content)),
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
    ]);
    return { status, body: JSON.stringify(json) };
  }

  globalThis.fetch = async (url: string, { body }) => {
    // A callable carries the token of whoever is signed in on its Firebase app.
    const isCitizen = url.startsWith(citizenBackend.functionsUrl);
    const callerId = isCitizen ? CITIZEN_OWNER_ID : session.store.getState().official?.id;
    const { data } = JSON.parse(body);
    const { status, json } = await sendOverLink(data.note, () => server.submitComplaint(callerId, data));
    return { status, json: async () => json };
  };

  const host = createQueueHost(createTransport(session, createApi(session, uploadBytes)), createSlowStorage());
  return {
    ...host,
    server,
    link,
    listServerNotes: () => server.complaints.map((complaint) => complaint.note),
    setOfficial: (id: string | null) => session.store.setState({ official: id && { id } }),
    restartApp: () => advanceUntilSettled(host.restartApp()),
    enqueueComplaint(note: string, { photoCount = 1, ...options }: Partial<ComplaintOptions> & { photoCount? } = {}) {
      const photos = listPhotoContents(note, photoCount).map((content) => Buffer.from(content));
      return advanceUntilSettled(host.enqueueComplaint({ note, photos, ...options }));
    },
  };
}

/** Returns the contents of a simulated complaint's photos: "A photo 1", "A photo 2" and so on for the note "A". */
export function listPhotoContents(note: string, photoCount: number): string[] {
  return Array.from({ length: photoCount }, (_, index) => `${note} photo ${index + 1}`);
}
