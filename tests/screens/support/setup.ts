// The app must be killed before it is unmounted, so testPhone.tsx does the cleanup.
import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

configure({ asyncUtilTimeout: 20_000 });

// React records a stack for each element that it creates, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// The SDK logs every failed connection, and these tests cut connections on purpose.
setLogLevel('silent');

// Listeners update screens whenever the emulators answer, which is outside any act() scope by nature.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
