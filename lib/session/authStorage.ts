import type { ReactNativeAsyncStorage } from 'firebase/auth';

import type { KeyValueStorage } from '@/context/device';

// Auth stores each user under firebase:authUser:<API key>:<app name>.
const CITIZEN_KEY_PATTERN = /^firebase:authUser:.+:citizen$/;
const REJECTION_COUNT_KEY = 'ujla-gaon/auth/rejectionCount';
/** This many rejections in a row mean that the account is really gone. */
const MAX_REJECTION_COUNT = 5;

/**
 * The storage of Auth's users. At each launch Auth checks the stored user with the server, and deletes it on any error
 * response, a passing 503 included. An anonymous user can never sign in again, so the citizen's is kept instead.
 */
export function createAuthStorage(storage: ReactNativeAsyncStorage): ReactNativeAsyncStorage {
  return {
    async getItem(key) {
      const text = await storage.getItem(key);
      return text && expireIdToken(text);
    },

    async setItem(key, value) {
      await storage.setItem(key, value);
      if (CITIZEN_KEY_PATTERN.test(key)) await storage.removeItem(REJECTION_COUNT_KEY);
    },

    async removeItem(key) {
      if (CITIZEN_KEY_PATTERN.test(key)) {
        const rejectionCount = Number(await storage.getItem(REJECTION_COUNT_KEY)) + 1;
        if (rejectionCount < MAX_REJECTION_COUNT) return storage.setItem(REJECTION_COUNT_KEY, String(rejectionCount));
      }
      return storage.removeItem(key);
    },
  };
}

export async function hasStoredCitizen(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getAllKeys()).some((key) => CITIZEN_KEY_PATTERN.test(key));
}

/** Auth judges expiry by the phone's clock. If that was set back, it would send an expired token and be rejected. */
function expireIdToken(userText: string): string {
  return JSON.stringify(JSON.parse(userText), (key, value) => (key === 'expirationTime' ? 0 : value));
}
