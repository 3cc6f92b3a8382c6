import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addDaysToInstant } from '@/domain/time';
import { getCollection } from '@/functions/src/core/collections';
import { installStarterSchemes } from '@/functions/src/schemes/installStarterSchemes';
import { createArea, createAreas } from '@/tests/support/areas';
import { sharedContext as context } from '@/tests/support/context';
import { createContractor, createProject } from '@/tests/support/contractors';
import { createEvent } from '@/tests/support/events';
import { createOfficial } from '@/tests/support/users';

import { fillField, pressButton, pressControl } from './support/actions';
import { launchAsOfficial } from './support/launch';
import { createCitizenPhone, createEnglishPhone, createOfficialPhone } from './support/testPhone';
import { waitForStorageKey, waitForUser } from './support/waits';

let areas;

beforeAll(() => installStarterSchemes(context, new Date()));

beforeEach(async () => {
  areas = await createAreas(context);
});

async function launchAsCitizen(initialUrl) {
  const phone = await createCitizenPhone(areas);
  await phone.launchApp(initialUrl);
  return phone;
}

/** Opens only the Complaints tab online, then restarts without a network. */
async function restartOfflineOnceStored(cacheKey) {
  const phone = await launchAsCitizen('/');
  await waitForStorageKey(phone, cacheKey);
  phone.network.setMode('offline');
  await phone.restartApp();
  return phone;
}

function waitForDocuments(collectionName, userId, expectedDocuments) {
  return waitFor(async () => {
    const { docs } = await context.firestore.collection(collectionName).where('userId', '==', userId).get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject(expectedDocuments);
  });
}

describe('Schemes', () => {
  it('acceptance check 9: a starred scheme is under Saved after a restart', async () => {
    const phone = await launchAsCitizen('/');
    await pressControl('tab', 'Schemes');

    await pressButton('Save Household toilet');
    await waitForDocuments('savedSchemes', phone.getCitizen().uid, [{ schemeId: 'household-latrine' }]);
    await phone.restartApp('/citizen/schemes/saved');

    expect(await screen.findByRole('button', { name: 'Remove Household toilet from Saved' })).toBeOnTheScreen();
    expect(screen.queryByText('GOBARdhan')).toBeNull();
  });

  it('deletes the saved document when the star is pressed again', async () => {
    const phone = await launchAsCitizen('/citizen/schemes/all');
    await pressButton('Save GOBARdhan');
    await waitForDocuments('savedSchemes', phone.getCitizen().uid, [{ schemeId: 'gobardhan' }]);

    await pressButton('Remove GOBARdhan from Saved');

    await waitForDocuments('savedSchemes', phone.getCitizen().uid, []);
  });

  it('sends a star set offline once the network is back, after a restart', async () => {
    const phone = await restartOfflineOnceStored('citizen/schemes');
    await pressControl('tab', 'Schemes');
    await pressButton('Save GOBARdhan');
    await phone.restartApp('/citizen/schemes/saved');
    await screen.findByText('GOBARdhan');

    await phone.setAirplaneMode(false);

    await waitForDocuments('savedSchemes', phone.getCitizen().uid, [{ schemeId: 'gobardhan' }]);
  });

  it('F24: finds a scheme by its Hindi name offline and opens its details', async () => {
    await restartOfflineOnceStored('citizen/schemes');
    await pressControl('tab', 'Schemes');

    await pressButton('Search schemes');
    await fillField('Type in Hindi or English', 'जलजीवन');
    await pressButton('Tap at home');

    expect(await screen.findByText('55 litres of water a day for each person.')).toBeOnTheScreen();
    expect(screen.getByText('Information as of February 2026')).toBeOnTheScreen();
  });

  it('lists only the schemes of the chosen category', async () => {
    await launchAsCitizen('/citizen/schemes/all');
    await screen.findByText('Household toilet');

    await pressControl('checkbox', 'Organic waste');

    expect(screen.getByText('GOBARdhan')).toBeOnTheScreen();
    expect(screen.queryByText('Household toilet')).toBeNull();
  });

  it('gives the reason for a match after the hint leads to an answer', async () => {
    const phone = await launchAsCitizen('/citizen/schemes/all');
    await pressControl('checkbox', 'Eligible for me');

    await pressButton('Complete your profile');
    await pressControl('checkbox', 'Scheduled Tribe (ST)');
    await pressButton('Save');

    expect(await screen.findByText('You answered: Scheduled Tribe (ST)')).toBeOnTheScreen();
    await waitForUser(phone.getCitizen().uid, { eligibility: { category: 'st' } });
  });
});

describe('Events', () => {
  it("lists the coming events of the citizen's GP, block and district only", async () => {
    await Promise.all([
      createEvent(context, areas.gp, { startsAt: addDaysToInstant(new Date(), 1) }),
      createEvent(context, areas.block, { startsAt: addDaysToInstant(new Date(), 2) }),
      createEvent(context, areas.district),
      createEvent(context, areas.gp, { startsAt: addDaysToInstant(new Date(), -1) }),
      createEvent(context, areas.gp, { isArchived: true }),
      createEvent(context, await createArea(context, 'gp', areas.block)),
    ]);

    await launchAsCitizen('/citizen/events');

    const titles = (await screen.findAllByText(/^Eye tests/)).map((title) => title.props.children);
    expect(titles).toEqual(['Eye tests in the gp', 'Eye tests in the block', 'Eye tests in the district']);
  });

  it('reads the details of an event aloud offline', async () => {
    const event = await createEvent(context, areas.gp);
    const phone = await restartOfflineOnceStored('citizen/events/');

    await pressControl('tab', 'Events');
    await pressButton(event.title.en);
    await pressButton('Read aloud');

    expect(phone.device.speech.speak).toHaveBeenCalledWith(expect.stringContaining('Venue: Panchayat Bhawan'), 'en');
  });

  it('says that the event of a tapped notification is cancelled', async () => {
    const event = await createEvent(context, areas.gp);
    const phone = await launchAsCitizen('/citizen/events');
    await screen.findByText(event.title.en);
    await getCollection(context, 'events').doc(event.id).update({ isArchived: true });

    await phone.emitEvent('notificationTap', { kind: 'eventPublished', eventId: event.id });

    expect(await screen.findByText('This event is cancelled')).toBeOnTheScreen();
  });
});

describe('Contractors', () => {
  beforeEach(async () => {
    const contractor = await createContractor(context, areas.district);
    await createProject(context, contractor, areas.gp, { dueInDays: -12 });
    const otherGp = await createArea(context, 'gp', areas.block);
    await createProject(context, contractor, otherGp, { title: { en: 'Sorting shed', hi: 'शेड' } });
  });

  it("shows a citizen their own GP's projects offline, with a masked phone number", async () => {
    await restartOfflineOnceStored('citizen/contractorsById/');

    await pressControl('tab', 'Contractors');

    for (const text of ['Banas Builders', 'Phone ••••••4127', 'Covered drain', '70%', '12 days overdue']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Sorting shed')).toBeNull();
  });

  it("leads a CEO from overdue work to all of that contractor's projects", async () => {
    await launchAsOfficial(await createOfficial(context, 'ceo', areas.district), '/ceo/contractors');

    await pressControl('radio', 'Overdue work');
    await screen.findByText('12 days overdue');
    expect(screen.queryByText('Sorting shed')).toBeNull();
    await pressButton('Covered drain');

    expect(await screen.findByText('Sorting shed')).toBeOnTheScreen();
  });

  it("shows the SMD a district's contractors with their counts", async () => {
    const phone = await createOfficialPhone(await createOfficial(context, 'smd', null));

    await phone.launchApp(`/districts/${areas.district.id}/contractors`);

    expect(await screen.findByText('2 open')).toBeOnTheScreen();
    expect(screen.getByText('1 overdue')).toBeOnTheScreen();
  });
});

describe('Profile and account', () => {
  it('stores the notification switch on the server', async () => {
    const phone = await launchAsCitizen('/citizen/profile');
    const switchRow = await screen.findByText('Get notifications');

    await act(async () => fireEvent.press(switchRow));

    await waitForUser(phone.getCitizen().uid, { pushEnabled: false });
  });

  it('changes the GP from Profile', async () => {
    const nextGp = await createArea(context, 'gp', areas.block);
    const phone = await launchAsCitizen('/citizen/profile');

    await pressButton(`${areas.gp.name} Gram Panchayat`);
    await pressButton(`Gram Panchayat: ${areas.gp.name}`);
    await pressButton(nextGp.name);
    await pressButton('Continue');

    expect(await screen.findByText(`${nextGp.name} Gram Panchayat`)).toBeOnTheScreen();
    await waitForUser(phone.getCitizen().uid, { gpId: nextGp.id });
  });

  it('changes the language of the app and of notifications', async () => {
    const phone = await launchAsCitizen('/citizen/profile');

    await pressControl('radio', 'हिन्दी');

    expect(await screen.findByRole('tab', { name: 'शिकायतें' })).toBeOnTheScreen();
    await waitForUser(phone.getCitizen().uid, { language: 'hi' });
  });

  it('offers the helpline on Welcome', async () => {
    await (await createEnglishPhone()).launchApp();

    expect(await screen.findByRole('button', { name: 'Helpline 181' })).toBeOnTheScreen();
  });

  it('dials the helpline', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const phone = await launchAsCitizen('/citizen/profile');

    await pressButton('Tap to call');

    expect(openUrl).toHaveBeenCalledWith(`tel:${phone.getServices().config.helplineNumber}`);
  });

  it("sends an official's feedback with its screenshot", async () => {
    const vdo = await createOfficial(context, 'vdo', areas.gp);
    await launchAsOfficial(vdo, '/account');

    await pressButton('Send feedback');
    await fillField('Your message', 'The map is slow');
    await pressButton('Choose from gallery');
    await screen.findByText('Remove');
    await pressButton('Submit');

    await waitForDocuments('feedback', vdo.uid, [{ text: 'The map is slow', screenshotUrl: expect.any(String) }]);
  });

  it('opens the privacy page without an identity', async () => {
    await (await createEnglishPhone()).launchApp();

    await pressButton('Privacy');

    expect(await screen.findByText('Records cannot be deleted')).toBeOnTheScreen();
  });
});

it('leads from Profile to Settings when the phone blocks notifications', async () => {
  const phone = await createCitizenPhone(areas);
  phone.device.notifier.hasPermission.mockResolvedValue(false);
  await phone.launchApp('/citizen/profile');

  await pressButton('This phone does not show them yet');

  expect(phone.device.openSettings).toHaveBeenCalledTimes(1);
});
