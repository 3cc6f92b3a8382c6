import { getCollection } from '@/functions/src/core/collections';
import { installStarterSchemes } from '@/functions/src/schemes/installStarterSchemes';
import { createStarterSchemes } from '@/functions/src/schemes/starterSchemes';
import { createIsolatedContext } from '@/tests/support/context';

const context = createIsolatedContext();
const now = new Date();

beforeAll(() => installStarterSchemes(context, now));

it('stores every starter scheme in an empty project', async () => {
  const { size } = await getCollection(context, 'schemes').get();

  expect(size).toBe(createStarterSchemes(now).length);
});

it("keeps an administrator's edit when it runs again", async () => {
  const schemeRef = getCollection(context, 'schemes').doc('gobardhan');
  await schemeRef.update({ isArchived: true });

  await installStarterSchemes(context, now);

  expect((await schemeRef.get()).data()).toMatchObject({ isArchived: true });
});
