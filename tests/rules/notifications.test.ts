import { deleteDoc, doc, orderBy, runTransaction, setDoc, where } from 'firebase/firestore/lite';

import { getDocument, listDocuments, setUpRulesTest, testAccess, updateDocument } from './support/rulesTest';

const readAt = '2026-01-01T00:00:00.000Z';
const path = 'notifications/citizen';
const recipients = [
  ['citizen', ['citizen']],
  ['vdo', ['vdo']],
  ['staleVdo', ['staleVdo']],
  ['inactiveVdo', []],
];

setUpRulesTest(
  Object.fromEntries(
    recipients.map(([userId]) => [`notifications/${userId}`, { userId, title: 'Title', readAt: null }]),
  ),
);

describe.each(recipients)('a notification to %s', (userId, expectedCallers) => {
  const markRead = (firestore) =>
    runTransaction(firestore, async (transaction) => {
      transaction.update(doc(firestore, 'notifications', userId), { readAt });
    });

  testAccess('get', getDocument(`notifications/${userId}`), expectedCallers);
  testAccess(
    'list',
    listDocuments('notifications', where('userId', '==', userId), orderBy('createdAt', 'desc')),
    expectedCallers,
  );
  testAccess('update of readAt', markRead, expectedCallers);
});

testAccess('list without a filter', listDocuments('notifications'), []);
testAccess('a readAt that is no instant', updateDocument(path, { readAt: 'yesterday' }), []);
testAccess('update of title', updateDocument(path, { readAt, title: 'Changed' }), []);
testAccess('update of expiresAt', updateDocument(path, { readAt, expiresAt: null }), []);
testAccess('update of userId', updateDocument(path, { readAt, userId: 'vdo' }), []);
testAccess('create', (firestore, userId) => setDoc(doc(firestore, 'notifications/new'), { userId, readAt }), []);
testAccess('delete', (firestore) => deleteDoc(doc(firestore, path)), []);
