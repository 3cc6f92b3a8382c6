import { MOHI_GP_ID } from '@/dev/seed/sampleAreas';
import { SAMPLE_COMPLAINTS } from '@/dev/seed/sampleComplaints';
import { seedEmulators } from '@/dev/seed/seedEmulators';
import { ROLES } from '@/domain/accounts/roles';
import { getCollection } from '@/functions/src/core/collections';
import { createIsolatedContext } from '@/tests/support/context';
import { readGpComplaints } from '@/tests/support/documents';

const context = createIsolatedContext();
const now = new Date();

beforeAll(() => seedEmulators(context, now));

describe('seedEmulators', () => {
  it('creates a user of each role', async () => {
    const { docs } = await getCollection(context, 'users').get();

    expect(new Set(docs.map((snapshot) => snapshot.data().role))).toEqual(new Set(ROLES));
  });

  it('dates no complaint event in the future', async () => {
    const complaints = await readGpComplaints(context, MOHI_GP_ID);

    expect(complaints.filter((complaint) => complaint.updatedAt > now.toISOString())).toEqual([]);
  });

  it('adds nothing when it runs again', async () => {
    await seedEmulators(context, now);

    expect(await readGpComplaints(context, MOHI_GP_ID)).toHaveLength(SAMPLE_COMPLAINTS.length);
  });
});
