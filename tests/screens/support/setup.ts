import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

configure({ asyncUtilTimeout: 20_000 });

// The Firestore emulator at times stalls a gRPC stream that has several listeners (firebase/firebase-tools#8654), and
// fails a write that meets a listener as it closes. For the second reason these tests also run apart from the others.
jest.retryTimes(3);

// The SDK logs every failed connection, and these tests cut connections on purpose.
setLogLevel('silent');

// Listeners update screens whenever the emulators answer, which is outside any act() scope by nature.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
