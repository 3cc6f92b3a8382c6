import { FirebaseError } from 'firebase/app';

import { createTransport } from './transport';

const READ_MARK = { name: 'markNotificationsRead', payload: { notificationIds: ['expired'] } };

function sendWithError(operation, code) {
  const transport = createTransport(null, { writeDocuments: () => Promise.reject(new FirebaseError(code, code)) });
  return transport.sendOperation('citizen', operation, { capturedAt: '2026-03-10T06:00:00.000Z' });
}

it('drops a read mark that the rules refuse', async () => {
  await expect(sendWithError(READ_MARK, 'permission-denied')).resolves.toBeNull();
});

it('rejects a read mark that did not reach the server', async () => {
  await expect(sendWithError(READ_MARK, 'unavailable')).rejects.toThrow('unavailable');
});

it('rejects any other write that the rules refuse', async () => {
  await expect(sendWithError({ name: 'updateProfile', payload: {} }, 'permission-denied')).rejects.toThrow('denied');
});
