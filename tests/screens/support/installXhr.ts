import XMLHttpRequest from 'xhr2';

// Firestore sends transactions and counts with it. React Native has one; Node does not.
globalThis.XMLHttpRequest = XMLHttpRequest;
