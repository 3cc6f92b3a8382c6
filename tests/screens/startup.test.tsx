import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppProviders } from '@/components/navigation/AppProviders';
import { operationSchema } from '@/domain/queue/operation';
import { readInspectionDrafts } from '@/lib/inspections/inspectionDrafts';
import { getAnnouncedUntil } from '@/lib/notifications/announcements';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';
import version1 from '@/tests/fixtures/storageVersion1.json';

import { pressButton } from './support/actions';
import { createPhone, type TestPhone } from './support/testPhone';

jest.mock('@/lib/logError');

const storedItems = Object.entries(version1.storage)
  .filter(([key]) => key.startsWith('ujla-gaon/queue/'))
  .map(([, record]) => record.value);

let phone: TestPhone;

// An offline phone with a citizen, a signed-in supervisor and the unsent work of a VDO who has signed out.
beforeEach(async () => {
  phone = await createPhone();
  phone.network.setMode('offline');
  const { storage, documentFiles } = phone.device;
  for (const [key, value] of Object.entries(version1.storage)) await storage.setItem(key, JSON.stringify(value));
  for (const fileName of version1.files) await documentFiles.write(fileName, new Uint8Array(1));
});

async function launchAsCitizen(initialUrl?: string) {
  await phone.device.storage.removeItem('ujla-gaon/session/official');
  await phone.launchApp(initialUrl);
}

describe('version 1 storage', () => {
  it('has an item for every operation and delivery status', () => {
    const operationNames = operationSchema.options.map((option) => option.shape.name.value);

    expect(new Set(storedItems.map((item) => item.operation.name))).toEqual(new Set(operationNames));
    expect(new Set(storedItems.map((item) => item.delivery.status))).toEqual(new Set(['pending', 'failed', 'sent']));
  });

  it('restores every queue item and file', async () => {
    const { queue } = await phone.restartServices();

    expect(queue.store.getState().items).toMatchObject(storedItems);
    expect(await phone.device.documentFiles.list()).toEqual(version1.files);
  });

  it('restores both Auth users', async () => {
    const { session } = await phone.restartServices();

    expect((await session.getAuthUser(CITIZEN_OWNER_ID)).uid).toBe('citizen-1');
    expect((await session.getAuthUser('supervisor-1')).uid).toBe('supervisor-1');
  });

  it('restores which notifications were announced', async () => {
    const { preferences } = await phone.restartServices();

    expect(getAnnouncedUntil(preferences, CITIZEN_OWNER_ID)).toBe('2027-01-05T03:30:00.000Z');
  });

  it("lists the citizen's cached, queued and supported complaints", async () => {
    await launchAsCitizen();

    for (const type of ['Road sweeping', 'Drainage', 'Dumping yard (RRC)']) {
      expect(await screen.findByText(type)).toBeOnTheScreen();
    }
  });

  it("opens the supervisor's resolution draft from the cached job", async () => {
    await phone.launchApp();

    await pressButton('Resolve with photo');

    expect(await screen.findByDisplayValue('Swept both sides')).toBeOnTheScreen();
  });

  it.each([
    ['/citizen/new-complaint', 'No van since Monday'],
    ['/feedback', 'Please add Mewari'],
  ])('opens the draft of %s', async (path, expectedText) => {
    await launchAsCitizen(path);

    expect(await screen.findByDisplayValue(expectedText)).toBeOnTheScreen();
  });

  it('opens the eligibility draft', async () => {
    await launchAsCitizen('/citizen/eligibility');

    expect(await screen.findByRole('checkbox', { name: /Below poverty line/ })).toBeChecked();
  });

  it('restores the inspection draft', async () => {
    const drafts = readInspectionDrafts(await phone.restartServices(), 'vdo-1');

    expect(drafts).toMatchObject([{ remarks: 'The tap is repaired' }]);
  });
});

it('any one corrupt entry costs no other queue item, draft or file', async () => {
  const { values } = phone.device.storage;
  const expectedDrafts = phone.listStoredEntries('drafts');

  for (const [corruptKey, text] of phone.listStoredEntries('')) {
    values.set(corruptKey, text.slice(0, -1));
    const { queue } = await phone.restartServices();
    values.set(corruptKey, text);

    const expectedItems = storedItems.filter(({ id }) => corruptKey !== `ujla-gaon/queue/${id}`);
    expect(queue.store.getState().items).toMatchObject(expectedItems);
    expect(phone.listStoredEntries('drafts')).toEqual(expectedDrafts);
    expect(await phone.device.documentFiles.list()).toEqual(version1.files);
  }
});

describe('a corrupt queue item', () => {
  const storeCorruptItem = (text: string) => phone.device.storage.setItem('ujla-gaon/queue/corrupt', text);

  it.each([
    ['is listed in Uploads for its owner', '{"version":1,"value":{"ownerId":"citizen","seq', 1],
    ['is listed in Uploads for anyone once its owner is unreadable', '{"vers', 1],
    ['is not listed in Uploads for another user', '{"version":1,"value":{"ownerId":"vdo-1","seq', 0],
  ])('%s', async (_title, text, expectedCount) => {
    await storeCorruptItem(text);

    await launchAsCitizen('/uploads');

    await screen.findByText('Send now');
    expect(screen.queryAllByText('A saved item is damaged')).toHaveLength(expectedCount);
  });

  it('is deleted from storage when the user discards it', async () => {
    await storeCorruptItem('{"vers');
    const { queue } = await phone.restartServices();

    await queue.discard('corrupt');

    expect(queue.store.getState().corruptItems).toEqual([]);
    expect(phone.listStoredEntries('queue/corrupt')).toEqual([]);
  });
});

it('a launch deletes the cached data that a kill during sign-out left', async () => {
  await phone.device.cacheFiles.write('supervisor-1_thumbnail_photo.jpg', new Uint8Array(1));
  await phone.device.storage.removeItem('ujla-gaon/session/official');

  await phone.restartServices();

  expect(phone.listStoredEntries('cache').map(([key]) => key)).toEqual(['ujla-gaon/cache/citizen/complaints/own/all']);
  expect(await phone.device.cacheFiles.list()).toEqual([]);
});

it('a screen that always crashes shows the error screen, whose retry returns to the home screen', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.device.camera.Viewfinder = () => {
    throw new Error('render error');
  };
  await launchAsCitizen();

  await pressButton('New complaint');
  await pressButton('Add');
  await screen.findByText('Your unsent work is safe on this phone.');
  await pressButton('Try again');

  expect(await screen.findByText('My complaints')).toBeOnTheScreen();
  errorLog.mockRestore();
});

it('a failed storage read at launch shows the error screen, whose retry starts the app', async () => {
  await phone.restartServices();
  await phone.killApp();
  const storageReads = jest.spyOn(phone.device.storage, 'multiGet').mockRejectedValue(new Error('SQLITE_BUSY'));
  render(
    <AppProviders services={phone.getServices()}>
      <Text>First screen</Text>
    </AppProviders>,
  );

  await screen.findByText('Something went wrong');
  storageReads.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('First screen')).toBeOnTheScreen();
});
