import { initializeApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { isServerFault } from './errors';

const functions = getFunctions(initializeApp({ projectId: 'demo-errors' }), 'http://127.0.0.1');
const fetchMock = jest.spyOn(globalThis, 'fetch');

function getCallError() {
  return httpsCallable(functions, 'getDashboard')({}).catch((error) => error);
}

describe('isServerFault', () => {
  it.each([429, 500, 503])('is true for a callable that gets HTTP %i', async (status) => {
    fetchMock.mockResolvedValue(new Response('', { status }));

    expect(isServerFault(await getCallError())).toBe(true);
  });

  it('is false for a callable that gets no response', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    expect(isServerFault(await getCallError())).toBe(false);
  });

  it('is true for a Firestore query whose index is missing', () => {
    expect(isServerFault({ code: 'failed-precondition' })).toBe(true);
  });

  it('is false for a Firestore query while offline', () => {
    expect(isServerFault({ code: 'unavailable' })).toBe(false);
  });
});
