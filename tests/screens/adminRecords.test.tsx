import { randomInt } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createDefaultChecklist } from '@/domain/inspections/defaultChecklist';
import { getCollection } from '@/functions/src/core/collections';
import { readResults } from '@/functions/src/core/readResults';
import { installDefaultChecklist } from '@/functions/src/inspections/installDefaultChecklist';
import { createStarterSchemes } from '@/functions/src/schemes/starterSchemes';
import { SEARCH_RECORD_LIMIT } from '@/lib/admin/useSearchableList';
import { createAreas } from '@/tests/support/areas';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { createContractor, createProject } from '@/tests/support/contractors';
import { createOfficial } from '@/tests/support/users';

import { fillField, pressButton, pressControl } from './support/actions';
import { launchAsOfficial } from './support/launch';

let areas;

beforeEach(async () => {
  areas = await createAreas(context);
});

async function openAdminScreen(url: string, role = 'ceo') {
  const administrator = await createOfficial(context, role, role === 'ceo' ? areas.district : null, { isAdmin: true });
  return launchAsOfficial(administrator, url);
}

async function readDistrictRecords(collectionName) {
  const { docs } = await getCollection(context, collectionName).where('districtId', '==', areas.district.id).get();
  return docs.map((snapshot) => snapshot.data());
}

async function storeContractors(count: number) {
  const contractor = await createContractor(context, areas.district, { name: 'Zila Builders' });
  const batch = context.firestore.batch();
  for (let index = 1; index < count; index += 1) {
    const id = createUniqueId();
    batch.create(getCollection(context, 'contractors').doc(id), { ...contractor, id, name: `Agency ${index}` });
  }
  await batch.commit();
}

async function fillLocalizedField(label: string, text: string) {
  await fillField(`${label} (Hindi)`, 'हिंदी');
  await fillField(`${label} (English)`, text);
}

async function pickFutureDate() {
  await pressButton('Date: Choose');
  await pressButton('Next month');
  await pressButton(/^15 /);
}

it('finds a record beyond the first page, whatever its case and spacing', async () => {
  await storeContractors(30);
  await openAdminScreen('/admin/contractors');

  await fillField('Search', 'ZILABUILD');

  expect(await screen.findByText('Zila Builders')).toBeOnTheScreen();
});

it('asks for a smaller area instead of searching part of a list', async () => {
  await storeContractors(SEARCH_RECORD_LIMIT);
  await openAdminScreen('/admin/contractors', 'smd');

  await fillField('Search', 'Zila');

  expect(await screen.findByText('Choose a smaller area')).toBeOnTheScreen();
});

it('asks before the back button drops typed input', async () => {
  const phone = await openAdminScreen('/admin/contractors/new');
  await fillField('Name', 'Gomti Builders');

  await phone.emitEvent('backButton');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the input of a failed save for the next attempt', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const phone = await openAdminScreen('/admin/contractors/new');
  await fillField('Name', 'Gomti Builders');
  await fillField('Registration number', 'RJ-7');
  await fillField('Phone number', '9800005555');
  await phone.setAirplaneMode(true);
  await pressButton('Save');
  await screen.findByText(/Could not reach the server/);

  await phone.setAirplaneMode(false);
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await readDistrictRecords('contractors')).toMatchObject([{ name: 'Gomti Builders' }]);
});

it('restores a record that it archived', async () => {
  await createProject(context, await createContractor(context, areas.district), areas.gp);
  await openAdminScreen('/admin/projects');
  await pressButton(/Covered drain/);
  await pressButton('Archive');
  await pressButton('Yes, archive');

  await pressControl('checkbox', 'Archived');
  await pressButton(/Covered drain/);
  await pressButton('Restore');

  expect(await screen.findByText('Nothing is archived')).toBeOnTheScreen();
});

it("creates an event for the administrator's district", async () => {
  await openAdminScreen('/admin/events');

  await pressButton('New event');
  await pressControl('checkbox', 'Workshop');
  await fillLocalizedField('Title', 'Composting');
  await pickFutureDate();
  await pressButton('Time: Choose');
  await pressButton('10:00 am');
  await fillLocalizedField('Venue', 'School');
  await pressControl('checkbox', 'District');
  await pressButton('Save');

  await screen.findByText('Composting');
  expect(await readDistrictRecords('events')).toMatchObject([
    { areaId: areas.district.id, startsAt: expect.stringContaining('-15T04:30') },
  ]);
});

it('lists a new district holiday', async () => {
  await openAdminScreen('/admin/holidays');

  await pressButton('New holiday');
  await fillLocalizedField('Name', 'Charbhuja fair');
  await pickFutureDate();
  await pressButton('Save');

  expect(await screen.findByText('Charbhuja fair')).toBeOnTheScreen();
});

it('builds an any-of rule from chosen answers', async () => {
  const scheme = { ...createStarterSchemes(new Date())[0], id: createUniqueId(), eligibilityRules: [] };
  const schemeRef = getCollection(context, 'schemes').doc(scheme.id);
  await schemeRef.create(scheme);
  await openAdminScreen(`/admin/schemes/${scheme.id}`);

  await pressButton('Add a rule');
  await pressControl('checkbox', 'Scheduled Tribe (ST)');
  await pressControl('checkbox', 'Below poverty line (BPL)');
  await pressButton('Done');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect((await schemeRef.get()).get('eligibilityRules')).toEqual([
    {
      anyOf: [
        { field: 'category', values: ['st'] },
        { field: 'incomeBand', values: ['bpl'] },
      ],
    },
  ]);
});

it('adds a GP to the block that the list shows', async () => {
  await openAdminScreen('/admin/areas', 'smd');
  await fillField('Search', areas.district.name);
  await pressButton(areas.district.name);
  await pressButton(new RegExp(areas.block.name));

  await pressButton('New area');
  await fillField('Directory code', String(randomInt(1e8, 1e9)));
  await fillField('Name (English)', 'Bhana');
  await pressButton('Save');

  expect(await screen.findByText('Bhana')).toBeOnTheScreen();
});

it('publishes an edited checklist as its next version', async () => {
  await installDefaultChecklist(context, new Date());
  const [firstSection, secondSection, ...otherSections] = createDefaultChecklist(new Date()).sections;
  await openAdminScreen('/admin/checklist', 'smd');

  await pressButton(new RegExp(secondSection.title.en));
  await pressButton('Move section up');
  await pressButton('Remove Question 1');
  await pressButton('Publish new version');

  const sections = [{ ...secondSection, questions: secondSection.questions.slice(1) }, firstSection, ...otherSections];
  const nextVersionQuery = getCollection(context, 'checklists').where('version', '==', 2);
  await waitFor(async () => expect(await readResults(nextVersionQuery)).toMatchObject([{ sections }]));
});
