import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Backend, Backends } from '@/context/backend';
import { DEV_PROJECT_ID, EMULATOR_PORTS } from '@/dev/emulators';
import { FUNCTIONS_REGION } from '@/domain/region';
import { createBackends } from '@/lib/api/backends';

interface EmulatorOptions {
  ports?: Record<keyof typeof EMULATOR_PORTS, number>;
  firestoreProjectId?: string;
}

export function createEmulatorBackends(
  host: string,
  persistence: Persistence,
  { ports = EMULATOR_PORTS, firestoreProjectId = DEV_PROJECT_ID }: EmulatorOptions = {},
): Backends {
  function connectBackend(backend: Backend): Backend {
    connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(backend.firestore, host, ports.firestore);
    connectFunctionsEmulator(backend.functions, host, ports.functions);
    return { ...backend, functionsUrl: `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}` };
  }

  const { citizen, official } = createBackends({ projectId: firestoreProjectId, apiKey: 'emulator' }, persistence);
  return { citizen: connectBackend(citizen), official: connectBackend(official) };
}
