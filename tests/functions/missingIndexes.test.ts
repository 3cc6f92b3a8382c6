import { deleteApp, getApp } from 'firebase-admin/app';

import { createEmulatorContext } from '@/dev/functions/emulatorContext';
import { createUniqueId } from '@/tests/support/context';
import { fetchMissingIndexes } from '@/tests/support/missingIndexes';

const projectId = `demo-${createUniqueId()}`;

// Without its app the project is left out of the index check that ends every test file.
afterEach(() => deleteApp(getApp(projectId)));

it('reports a query whose index is not declared', async () => {
  const { firestore } = createEmulatorContext(projectId);

  await firestore.collection('complaints').where('note', '==', '').orderBy('createdAt', 'desc').get();

  expect(await fetchMissingIndexes(projectId)).toMatchObject([
    { collectionGroup: 'complaints', fields: [{ fieldPath: 'note' }, { fieldPath: 'createdAt' }] },
  ]);
});
