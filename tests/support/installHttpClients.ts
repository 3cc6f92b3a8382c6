import { Agent } from 'node:http';

import XMLHttpRequest from 'xhr2';

// Firestore sends transactions and counts with it. React Native has one; Node does not.
globalThis.XMLHttpRequest = XMLHttpRequest;

// Neither client may reuse a connection, because the Firestore emulator closes each without a `Connection: close`
// header. A browser or a phone then repeats the request, while Node fails it.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const headers = new Headers(init?.headers ?? input.headers);
  headers.set('connection', 'close');
  return nodeFetch(input, { ...init, headers });
};
