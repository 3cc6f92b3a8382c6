import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createConsolePushSender } from '@/dev/functions/consolePushSender';
import { createLocalMediaStore } from '@/dev/functions/localMediaStore';
import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { createFirestoreMediaStore } from '@/functions/src/media/firestoreMediaStore';
import { createFirestorePushSender } from '@/functions/src/notifications/firestorePushSender';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { readNotifications } from '@/tests/support/documents';

const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'media-store-'));

beforeAll(() => {
  jest.spyOn(console, 'info').mockImplementation();
});
afterAll(() => rmSync(mediaDirectory, { recursive: true }));

describe.each([
  ['production', createFirestoreMediaStore(context.firestore)],
  ['fake', createLocalMediaStore(mediaDirectory)],
])('%s MediaStore', (_name, store) => {
  it('returns the bytes of a file of the maximum size', async () => {
    const file = randomBytes(MAX_PHOTO_BYTES);

    const url = await store.put(file, createUniqueId());

    expect(file.equals(await store.get(url))).toBe(true);
  });

  it('keeps files with different paths apart', async () => {
    const prefix = createUniqueId();
    const url = await store.put(Buffer.from('first'), `${prefix}/नाली 1.jpg`);
    await store.put(Buffer.from('second'), `${prefix}/नाली 2.jpg`);

    expect(String(await store.get(url))).toBe('first');
  });

  it('replaces the content when a path is put again', async () => {
    const filePath = createUniqueId();
    const url = await store.put(Buffer.from('first'), filePath);

    expect(await store.put(Buffer.from('second'), filePath)).toBe(url);
    expect(String(await store.get(url))).toBe('second');
  });

  it('returns null for a deleted file', async () => {
    const url = await store.put(Buffer.from('content'), createUniqueId());

    await store.delete(url);

    expect(await store.get(url)).toBeNull();
  });

  it('accepts a repeated deletion', async () => {
    const url = await store.put(Buffer.from('content'), createUniqueId());
    await store.delete(url);

    await expect(store.delete(url)).resolves.toBeUndefined();
  });

  it('throws for a URL outside the store', async () => {
    await expect(store.get(`file://${mediaDirectory}-other/photo.jpg`)).rejects.toThrow('does not start with');
  });
});

describe.each([
  ['production', createFirestorePushSender(context.firestore)],
  ['fake', createConsolePushSender(context.firestore)],
])('%s PushSender', (_name, sender) => {
  const data = { kind: 'complaintVerified', complaintId: 'complaint-1' };

  it('records an unread notification for the recipient', async () => {
    const userId = createUniqueId();

    await sender.send(userId, 'शीर्षक', 'Body', data);

    expect(await readNotifications(context, userId)).toMatchObject([
      { title: 'शीर्षक', body: 'Body', data, readAt: null },
    ]);
  });

  it('records one message per user and deduplicationKey', async () => {
    const userId = createUniqueId();
    const keyedData = { ...data, deduplicationKey: 'key-1' };

    await sender.send(userId, 'First', 'Body', keyedData);
    await sender.send(userId, 'Second', 'Body', keyedData);

    expect(await readNotifications(context, userId)).toMatchObject([{ title: 'First' }]);
  });

  it('records two equal messages separately', async () => {
    const userId = createUniqueId();

    await sender.send(userId, 'Title', 'Body', data);
    await sender.send(userId, 'Title', 'Body', data);

    expect(await readNotifications(context, userId)).toHaveLength(2);
  });
});
