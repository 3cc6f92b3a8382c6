import { screen, waitFor } from '@testing-library/react-native';
import { getDocsFromServer, limit, query } from 'firebase/firestore';
import QRCode from 'react-native-qrcode-svg';

import { gpPathSchema } from '@/domain/areas/area';
import { getCollection } from '@/functions/src/core/collections';
import { getSiteCodes } from '@/functions/src/sites/getSiteCodes';
import * as sources from '@/lib/admin/recordSources';
import { createUniqueId } from '@/tests/support/context';
import { createPosition } from '@/tests/support/requests';
import { createSite, STATE_ADMINISTRATOR } from '@/tests/support/sites';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

import { fillField, pressButton } from './support/actions';
import { createOfficialPhone } from './support/testPhone';

let fixture;
let phone;

beforeEach(async () => {
  fixture = await createStaffedGp();
  phone = await createOfficialPhone(await createOfficial(fixture.context, 'ceo', fixture.district, { isAdmin: true }));
});

it('leads from an unready GP to the site form, which makes it ready', async () => {
  await createSite(fixture, { isArchived: true });
  await phone.launchApp('/admin');

  await pressButton(/1 GP lacks/);
  await pressButton('Add site');
  await fillField('Name', 'Main market');
  await pressButton('Use my location');
  await screen.findByText('Location filled in');
  await pressButton('Save');
  await screen.findByLabelText('QR code of this site');
  await pressButton('Back');

  expect(await screen.findByText('Each one has a VDO, a supervisor and a site.')).toBeOnTheScreen();
});

it("does not take an approximate position as a site's", async () => {
  phone.device.location.getPosition.mockResolvedValue(createPosition({ accuracyM: 2000 }));
  await phone.launchApp('/admin/sites/new');

  await pressButton('Use my location');

  await screen.findByText('The location is not exact enough');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('');
});

it('shows the new code after a rotation', async () => {
  const site = await createSite(fixture);
  await phone.launchApp(`/admin/sites/${site.id}`);

  await pressButton('Replace the code');
  await pressButton('Yes, replace');

  await screen.findAllByText(/Code replaced/);
  const { sites } = await getSiteCodes(fixture.context, { actor: STATE_ADMINISTRATOR, data: { siteId: site.id } });
  await waitFor(() => expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(sites[0].qrPayload));
});

it("shares one PDF with a poster for each of a block's sites", async () => {
  await createSite(fixture, { name: 'Main market' });
  await createSite(fixture, { name: 'School lane' });
  await phone.launchApp('/admin/sites');

  await pressButton('Posters for a block');
  await pressButton('Block: Choose');
  await pressButton(fixture.block.name);
  await pressButton('Make the PDF');

  await waitFor(() =>
    expect(phone.device.sharing.sharePdf.mock.calls).toMatchObject([
      [{ html: expect.stringMatching(/Main market.+School lane/s) }],
    ]),
  );
});

it("lists the district's feedback", async () => {
  const id = createUniqueId();
  const feedback = { id, userId: 'citizen', role: 'citizen', text: 'Larger text, please', screenshotUrl: null };
  await getCollection(fixture.context, 'feedback')
    .doc(id)
    .create({ ...feedback, ...gpPathSchema.parse(fixture.gp), createdAt: new Date().toISOString() });

  await phone.launchApp('/admin/feedback');

  expect(await screen.findByText('Larger text, please')).toBeOnTheScreen();
});

it('describes an audit entry in words', async () => {
  await phone.launchApp('/admin/audit-log');

  expect(await screen.findByText(/Role: Village Development Officer/)).toBeOnTheScreen();
});

// These also report each list's composite indexes to tests/support/checkIndexes.ts.
describe('the rules allow the lists', () => {
  function runListQueries(area) {
    const { session } = phone.getServices();
    const { firestore } = session.getBackend(session.store.getState().official.id);
    const filter = { area, isArchived: false };
    const listSources = [
      sources.createEventSource(filter),
      sources.createProjectSource(filter),
      sources.createSiteSource(filter),
    ];
    if (!area.gpId) listSources.push(sources.createFeedbackSource(area));
    if (!area.blockId) listSources.push(sources.createHolidaySource(filter), sources.createSchemeSource(filter));
    return Promise.all(listSources.map((source) => getDocsFromServer(query(source.createQuery(firestore), limit(1)))));
  }

  it("of each level of a district administrator's area", async () => {
    const results = Promise.all([fixture.district, fixture.block, fixture.gp].map(runListQueries));

    await expect(results).resolves.toHaveLength(3);
  });

  it('of the whole state for a state administrator', async () => {
    const administrator = await createOfficial(fixture.context, 'smd', null, { isAdmin: true });
    phone = await createOfficialPhone(administrator);

    await expect(runListQueries(administrator)).resolves.toHaveLength(6);
  });
});
