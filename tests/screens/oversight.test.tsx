import { inspect } from 'node:util';

import { act, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/components/navigation/AppProviders';
import { TrendCard } from '@/components/oversight/dashboard/TrendCard';
import { areaPathSchema } from '@/domain/areas/area';
import { addCalendarMonths } from '@/domain/time';
import { escalateComplaints } from '@/functions/src/oversight/escalateComplaints';
import { openSelectedComplaints } from '@/lib/oversight/navigation';
import { addCounts } from '@/tests/support/areaCounts';
import { createArea, createAreas } from '@/tests/support/areas';
import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { sharedContext as context } from '@/tests/support/context';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

import { fillField, pressButton, pressControl } from './support/actions';
import { launchAsOfficial } from './support/launch';
import { createCitizenPhone, createEnglishPhone, createOfficialPhone } from './support/testPhone';
import { waitForComplaint } from './support/waits';

const month = '2021-03';
const createdAt = new Date('2021-03-01T06:00:00Z');
const escalatedAt = new Date('2021-03-20T06:00:00Z');

const EXPECTED_LISTS = [
  [{ metric: 'received' }, ['Common service centre', 'Drainage', 'Road sweeping']],
  [{ metric: 'received', type: 'csc' }, ['Common service centre']],
  [{ metric: 'resolved' }, ['Road sweeping']],
  [{ metric: 'rated' }, ['Road sweeping']],
  [{ metric: 'rejected' }, ['Common service centre']],
  [{ metric: 'reopened' }, ['Drainage']],
  [{ metric: 'open' }, ['Drainage', 'Waste not collected']],
  [{ metric: 'overdue' }, ['Drainage']],
  [{ metric: 'attention' }, ['Drainage']],
];

let fixture, bdo, ceo, smd;

beforeAll(async () => {
  fixture = await createStaffedGp(context, { name: 'Mohi' });
  bdo = await createOfficial(context, 'bdo', fixture.block);
  ceo = await createOfficial(context, 'ceo', fixture.district);
  smd = await createOfficial(context, 'smd', null);

  await createComplaintInStatus(fixture, 'reopened', { type: 'drainage', note: 'Behind the school', now: createdAt });
  await createComplaintInStatus(fixture, 'rejected', { type: 'csc', now: createdAt });
  const resolved = await createComplaintInStatus(fixture, 'resolved', { type: 'sweeping', now: createdAt });
  await changeStatus(fixture, resolved, 'closed', { rating: 4 });
  // 00:00 on 1 April at +05:30.
  await fileComplaint(fixture, { type: 'doorToDoor', now: new Date('2021-03-31T18:30:00Z') });
  await escalateComplaints(context, escalatedAt);

  const otherBlock = await createArea(context, 'block', fixture.district);
  const backlog = { receivedCount: 900, openCount: 900, overdueCount: 900 };
  await addCounts(context, await createArea(context, 'gp', otherBlock, { name: 'Gilund' }), month, backlog);
  await createArea(context, 'gp', fixture.block, { name: 'Kelwa' });
});

async function findGpNames() {
  return (await screen.findAllByText(/^(Mohi|Kelwa|Gilund)$/)).map((text) => text.props.children);
}

/** Opens the list of `selection` in `area` and returns the titles of its cards in alphabetical order. */
async function readListedTypes(area, selection) {
  await act(async () => openSelectedComplaints({ ...areaPathSchema.parse(area), month, ...selection }));
  await screen.findAllByText(/^Mohi · /);
  const titles = screen
    .getAllByText(/^(Drainage|Road sweeping|Common service centre|Waste not collected)$/)
    .filter((text) => text.props.role !== 'heading')
    .map((text) => text.props.children);
  await pressButton('Back');
  return titles.sort();
}

describe('dashboard', () => {
  it('leads the SMD from the state to one complaint, keeping the month', async () => {
    await launchAsOfficial(smd, `/smd/dashboard?month=${month}`);

    await pressButton(`${fixture.district.name}, Open: 902, Overdue: 901`);
    await pressButton(`${fixture.block.name}, Open: 2, Overdue: 1`);
    await pressButton('Mohi, Open: 2, Overdue: 1');
    await pressButton('Reopened');
    await pressButton('Drainage');

    expect(await screen.findByText('Behind the school')).toBeOnTheScreen();
  });

  it.each(['district', 'block', 'gp'])('lists exactly the complaints behind each number of a %s', async (areaType) => {
    await launchAsOfficial(ceo, '/account');

    for (const [selection, expectedTypes] of EXPECTED_LISTS) {
      expect([selection, await readListedTypes(fixture[areaType], selection)]).toEqual([selection, expectedTypes]);
    }
  });

  it("includes those complaints in the state's lists", async () => {
    await launchAsOfficial(smd, '/account');

    for (const [selection, expectedTypes] of EXPECTED_LISTS) {
      expect(await readListedTypes(smd, selection)).toEqual(expect.arrayContaining(expectedTypes));
    }
  });

  it('sorts the child areas by the pressed column', async () => {
    await launchAsOfficial(bdo);
    expect(await findGpNames()).toEqual(['Mohi', 'Kelwa']);

    await pressButton('Sort by Name');

    expect(await findGpNames()).toEqual(['Kelwa', 'Mohi']);
  });

  it('gets all its figures in one request', async () => {
    const phone = await createOfficialPhone(bdo);
    const callFunction = jest.spyOn(phone.getServices().api, 'callFunction');

    await phone.launchApp();
    await findGpNames();

    expect(callFunction.mock.calls.map(([, name]) => name)).toEqual(['getDashboard']);
  });

  it('shows the month that the user picks', async () => {
    await launchAsOfficial(bdo, '/bdo/dashboard?month=2022-01');

    await pressButton('January 2022');
    await pressButton('Previous year');
    await pressButton('March');

    expect(await screen.findByLabelText('4.0 out of 5 stars')).toBeOnTheScreen();
  });

  it('tells a CEO, who cannot act on it, that a complaint needs attention', async () => {
    await launchAsOfficial(ceo);

    expect(await screen.findByText('1 complaint needs attention')).toBeOnTheScreen();
  });

  it('opens from the cache after an offline restart', async () => {
    const phone = await launchAsOfficial(bdo);
    await screen.findByText('1 complaint needs you');

    await phone.setAirplaneMode(true);
    await phone.restartApp();
    await phone.emitEvent('network', false);

    expect(await screen.findByText(/No internet · last updated/)).toBeOnTheScreen();
    expect(screen.getByText('1 complaint needs you')).toBeOnTheScreen();
  });
});

describe('a complaint in a GP without a VDO', () => {
  let complaint, supervisor;

  beforeEach(async () => {
    const { block, gp } = await createAreas(context);
    supervisor = await createOfficial(context, 'supervisor', gp);
    complaint = await fileComplaint({ context, gp });
    await launchAsOfficial(await createOfficial(context, 'bdo', block));
    await pressButton('1 complaint needs you');
    await screen.findByText('No village officer');
  });

  it('is verified and assigned by the BDO from the list', async () => {
    await pressButton('Verify');
    await pressButton('Assign');
    await pressButton(supervisor.name);

    await waitForComplaint(complaint.id, { assigneeId: supervisor.uid });
  });

  it('changes the dashboard once the BDO rejects it', async () => {
    await pressButton('Reject');
    await fillField('Reason', 'Private land');
    await pressButton('Reject complaint');
    await screen.findByText('No such complaints');
    await pressButton('Back');

    expect(await screen.findByText('100%')).toBeOnTheScreen();
    expect(screen.queryByText('1 complaint needs you')).toBeNull();
  });
});

describe('rankings', () => {
  it('lists the highest, lowest and unranked GPs', async () => {
    await launchAsOfficial(ceo, `/ceo/rankings?month=${month}`);
    expect(await findGpNames()).toEqual(['Mohi', 'Gilund']);

    await pressControl('tab', 'Lowest');
    expect(await findGpNames()).toEqual(['Gilund', 'Mohi']);

    await pressControl('tab', 'Unranked');
    expect(await findGpNames()).toEqual(['Kelwa']);
  });

  it("shows the SMD a GP's points through its district", async () => {
    await launchAsOfficial(smd, `/areas/${fixture.district.id}?month=${month}`);

    await pressButton('Rankings');
    await pressButton('Mohi');

    // 0.5 × (1 on time ÷ (1 on time + 1 overdue) = 50)
    expect(await screen.findByText('25.0 of 50')).toBeOnTheScreen();
  });
});

it("reads a citizen their GP's scorecard aloud", async () => {
  const phone = await createCitizenPhone(fixture);
  await phone.launchApp('/citizen/scorecard');
  await screen.findByText('5 in every 10 complaints are fixed within 7 days.');

  await pressButton('Read aloud');

  expect(phone.device.speech.speak).toHaveBeenCalledWith(
    'Work is sometimes late. Complaints: 4. Fixed: 1. Fixed in 7 days: 1. What villagers say: 4.0 out of 5 stars',
    'en',
  );
});

describe('F21: the trend', () => {
  async function renderTrend(counts) {
    const phone = await createEnglishPhone();
    const trend = counts.map((count, index) => ({
      month: addCalendarMonths(month, index),
      receivedCount: count,
      resolvedCount: count,
    }));
    render(
      <AppProviders services={phone.getServices()}>
        <TrendCard trend={trend} onSelect={jest.fn()} />
      </AppProviders>,
    );
  }

  it.each([[[]], [[0, 0, 0]]])('of %j is an empty state', async (counts) => {
    await renderTrend(counts);

    expect(await screen.findByText('No complaints in these 12 months.')).toBeOnTheScreen();
  });

  it.each([[[5]], [[5, 5]]])('of %j is a chart without NaN', async (counts) => {
    await renderTrend(counts);

    await screen.findByLabelText(/March 2021: 5 received, 5 resolved/);
    expect(inspect(screen.toJSON(), { depth: null })).not.toMatch(/NaN|Infinity/);
  });
});
