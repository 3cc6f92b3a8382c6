import 'react-native-gesture-handler/jestSetup';

import { randomUUID } from 'node:crypto';

import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

configure({ asyncUtilTimeout: 20_000 });

// Each file gets a Firestore project of its own. The emulator keeps the listeners of a disconnected client and runs
// their queries after every write to that project, so on a shared project each test would slow all later ones.
process.env.TEST_FIRESTORE_PROJECT_ID = `demo-${randomUUID()}`;

// React records a stack for each element that it creates, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// The SDK logs every failed connection, and these tests cut connections on purpose.
setLogLevel('silent');

// Listeners update screens whenever the emulators answer, which is outside any act() scope by nature.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
