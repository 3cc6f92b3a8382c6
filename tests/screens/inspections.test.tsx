import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getCalendarMonth, getStartOfDate } from '@/domain/time';
import { getCollection } from '@/functions/src/core/collections';
import { installDefaultChecklist } from '@/functions/src/inspections/installDefaultChecklist';
import { createArea } from '@/tests/support/areas';
import { createComplaintInStatus } from '@/tests/support/complaints';
import { inspectSite, readGpInspections } from '@/tests/support/inspections';
import { createPosition } from '@/tests/support/requests';
import { createSite } from '@/tests/support/sites';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

import { fillField, pressButton, pressControl } from './support/actions';
import { launchAsOfficial } from './support/launch';
import { waitForStorageKey } from './support/waits';

const SWEPT = 'Have the roads and lanes been swept?';
const REMOVED = 'Has the swept-up waste been taken away?';
const PAID = 'Have the workers been paid for last month?';
const EQUIPPED = 'Do the workers have gloves, masks and boots?';

const monthStart = new Date(getStartOfDate(`${getCalendarMonth(new Date())}-01`));
const previousMonthEnd = new Date(monthStart.getTime() - 1);

let fixture;
let site;

beforeEach(async () => {
  fixture = await createStaffedGp();
  site = await createSite(fixture, { name: 'Main market', sectionIds: ['sweeping', 'workers'] });
  await installDefaultChecklist(fixture.context, new Date());
});

async function findOption(question, name) {
  return within(await screen.findByLabelText(question)).getByRole('radio', { name });
}

async function answerQuestion(question, name) {
  const option = await findOption(question, name);
  await act(async () => void fireEvent.press(option));
}

async function answerNoWithPhoto(question) {
  await answerQuestion(question, 'No');
  await pressButton('Take photo');
  await screen.findByText('Photo added');
}

async function sharePdf({ device }) {
  await pressButton('Share as PDF');
  await waitFor(() => expect(device.sharing.sharePdf).toHaveBeenCalled());
  return device.sharing.sharePdf.mock.calls[0][0];
}

describe('the inspection form', () => {
  it('works offline on its first use, and is sent on reconnect', async () => {
    const phone = await launchAsOfficial(fixture.vdo, '/');
    for (const cacheKey of ['/checklists/current', '/sites/', '/document/areas/']) {
      await waitForStorageKey(phone, cacheKey);
    }
    await phone.setAirplaneMode(true);
    await phone.restartApp('/vdo/inspections');

    await pressButton('New inspection');
    await pressButton('Main market');
    await answerQuestion(SWEPT, 'Yes');
    await answerNoWithPhoto(REMOVED);
    await pressButton('Next section');
    await answerQuestion(PAID, 'Yes');
    await answerQuestion(EQUIPPED, 'Yes');
    await pressButton('Review');
    await fillField('Remarks (optional)', 'ढेर उठवाएँ');
    await pressButton('Submit');
    expect(await screen.findByText('Pending upload')).toBeOnTheScreen();

    await phone.setAirplaneMode(false);
    await phone.getServices().queue.flush();
    expect(await readGpInspections(fixture.context, fixture.gp.id)).toMatchObject([
      { score: 75, remarks: 'ढेर उठवाएँ', positionCheck: 'onSite' },
    ]);
  });

  it('names what is missing instead of leaving an incomplete section', async () => {
    await launchAsOfficial(fixture.vdo, `/vdo/inspect/${site.id}`);
    await answerQuestion(SWEPT, 'No');
    await pressButton('Back');

    await pressButton('Next section');

    expect(screen.getByText('A “No” needs a photo.')).toBeOnTheScreen();
    expect(screen.getByText('Choose Yes or No.')).toBeOnTheScreen();
  });

  it('drops the photo of a no that is changed to yes', async () => {
    await launchAsOfficial(fixture.vdo, `/vdo/inspect/${site.id}`);
    await answerNoWithPhoto(SWEPT);

    await answerQuestion(SWEPT, 'Yes');

    expect(screen.queryByText('Photo added')).not.toBeOnTheScreen();
  });

  it('asks for the position only once while location is switched off', async () => {
    const { device } = await launchAsOfficial(fixture.vdo, `/vdo/inspect/${site.id}`);
    device.location.getPosition.mockRejectedValue(new Error('location is off'));

    await answerQuestion(SWEPT, 'Yes');
    await answerQuestion(REMOVED, 'Yes');

    expect(device.location.getPosition).toHaveBeenCalledTimes(1);
  });

  it('resumes a draft at its first incomplete section after a kill, even once the site is archived', async () => {
    const phone = await launchAsOfficial(fixture.vdo, `/vdo/inspect/${site.id}`);
    await answerNoWithPhoto(SWEPT);
    await answerQuestion(REMOVED, 'Yes');
    await getCollection(fixture.context, 'sites').doc(site.id).update({ isArchived: true });

    await phone.restartApp('/vdo/inspections');
    await pressButton('Main market · 2 of 4 answered');

    expect(await screen.findByText(PAID)).toBeOnTheScreen();
  });
});

describe('an inspection report', () => {
  it('opens from the log and is shared as a PDF with its photo', async () => {
    await inspectSite(fixture, site, { failedCount: 1 });
    const phone = await launchAsOfficial(fixture.vdo, '/vdo/inspections');

    await pressButton('Main market');

    expect((await sharePdf(phone)).html).toContain('src="data:image/jpeg;base64,/9j/');
  });

  it('tells a CEO that it was filled in away from the site', async () => {
    const { id } = await inspectSite(fixture, site, { position: createPosition({ distanceM: 2000 }) });

    await launchAsOfficial(await createOfficial(fixture.context, 'ceo', fixture.district), `/inspections/${id}`);

    expect(await screen.findByText('Filled in 2 km from the site')).toBeOnTheScreen();
  });
});

describe('the monthly report', () => {
  it('shows complaints, failed questions and supervisors', async () => {
    await createComplaintInStatus(fixture, 'rejected');
    await inspectSite(fixture, site, { failedCount: 1 });
    await inspectSite(fixture, site);

    await launchAsOfficial(fixture.vdo, '/vdo/reports');

    expect(await screen.findByLabelText('Rejected: 1')).toBeOnTheScreen();
    expect(screen.getByText('“No” in 1 of 2')).toBeOnTheScreen();
    expect(await screen.findByText(fixture.supervisor.name)).toBeOnTheScreen();
  });

  it('shares a PDF of the chosen month alone', async () => {
    await inspectSite(fixture, site, { failedCount: 1, now: previousMonthEnd });
    await inspectSite(fixture, site, { now: monthStart });
    const phone = await launchAsOfficial(fixture.vdo, '/vdo/reports');

    await pressButton('Previous month');

    expect(await sharePdf(phone)).toEqual({
      fileName: `monthly-report-${getCalendarMonth(previousMonthEnd)}.pdf`,
      html: expect.stringContaining('“No” in 1 of 1'),
    });
  });
});

describe("the BDO's inspections", () => {
  const launchAsBdo = async () =>
    launchAsOfficial(await createOfficial(fixture.context, 'bdo', fixture.block), '/bdo/inspections');

  function waitForScores(expectedScores) {
    const listLabels = () => screen.queryAllByLabelText(/^Score \d+ of 100$/).map((ring) => ring.props['aria-label']);
    return waitFor(() => expect(listLabels()).toEqual(expectedScores.map((score) => `Score ${score} of 100`)));
  }

  it('are narrowed by GP, date and score together', async () => {
    const gp = await createArea(fixture.context, 'gp', fixture.block);
    const neighbour = { context: fixture.context, gp, vdo: await createOfficial(fixture.context, 'vdo', gp) };
    await inspectSite(fixture, site, { failedCount: 2, now: previousMonthEnd });
    await inspectSite(fixture, site, { failedCount: 1, now: monthStart });
    await inspectSite(fixture, site);
    await inspectSite(neighbour, await createSite(neighbour, { sectionIds: ['toilets'] }), { failedCount: 1 });
    await launchAsBdo();
    await waitForScores([67, 100, 75, 50]);

    await pressControl('checkbox', 'Panchayat');
    await pressButton(fixture.gp.name);
    await waitForScores([100, 75, 50]);

    await pressControl('checkbox', 'Date');
    await pressButton('Show inspections');
    await waitForScores([100, 75]);

    await pressControl('checkbox', 'Score');
    await pressButton('Score 50 to 79');
    await waitForScores([75]);
  });

  it('are counted beyond the first page, as they arrive', async () => {
    for (let count = 0; count < 5; count += 1) await inspectSite(fixture, site);
    await launchAsBdo();
    await screen.findByText('5');

    await inspectSite(fixture, site);

    expect(await screen.findByText('6')).toBeOnTheScreen();
  });

  it('grow past the first page on request', async () => {
    for (let count = 0; count < 5; count += 1) await inspectSite(fixture, site);
    await launchAsBdo();
    await waitForScores(Array(4).fill(100));

    await pressButton('Show more');

    await waitForScores(Array(5).fill(100));
  });
});
