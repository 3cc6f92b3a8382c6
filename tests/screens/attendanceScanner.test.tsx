import { screen, waitFor } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import { createGpWithSite, readScans, type GpWithSite } from '@/tests/support/attendance';
import { createPosition } from '@/tests/support/requests';

import { pressButton, pressControl } from './support/actions';
import { createOfficialPhone, type TestPhone } from './support/testPhone';

// Everything but Date, so that requests to the emulators still finish.
const REAL_TIME_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

let fixture: GpWithSite;
let phone: TestPhone;

beforeEach(async () => {
  fixture = await createGpWithSite();
  phone = await createOfficialPhone(fixture.supervisor);
  await phone.launchApp();
  await waitFor(() =>
    expect(phone.getServices().cache.readAll(fixture.supervisor.uid, 'sites/', z.unknown())).toHaveLength(1),
  );
  await pressControl('tab', 'Attendance');
  await screen.findByTestId('viewfinder');
});

afterEach(() => jest.useRealTimers());

function scanCode(positionOptions: Parameters<typeof createPosition>[0] = { distanceM: 40 }) {
  phone.device.location.getPosition.mockResolvedValue(createPosition(positionOptions));
  return phone.emitEvent('codeScanned', fixture.site.qrPayload);
}

it('acceptance check 7: a valid code 40 m away is accepted, and a second scan is "Already marked"', async () => {
  await scanCode({ distanceM: 40 });
  expect(await screen.findByText('You are marked present')).toBeOnTheScreen();

  await pressButton('Scan another site');
  jest.useFakeTimers({ now: addSeconds(new Date(), 5), doNotFake: REAL_TIME_APIS });
  await scanCode({ distanceM: 40 });
  expect(await screen.findByText('Already marked')).toBeOnTheScreen();
});

it('acceptance check 8: a scan 300 m away is rejected as too far, and is recorded', async () => {
  await scanCode({ distanceM: 300 });

  expect(await screen.findByText('Too far from the site')).toBeOnTheScreen();
  await phone.getServices().queue.flush();
  expect(await readScans(fixture)).toMatchObject([{ accepted: false, reason: 'tooFar', distanceM: 300 }]);
});

it('a scan without the location permission is refused, and is recorded', async () => {
  phone.device.location.requestPermission.mockResolvedValue(false);

  await scanCode();

  expect(await screen.findByText('Location not found')).toBeOnTheScreen();
  await phone.getServices().queue.flush();
  expect(await readScans(fixture)).toMatchObject([{ accepted: false, reason: 'locationOff' }]);
});

it('F16: 30 identical camera events give one scan and one confirmation', async () => {
  for (let index = 0; index < 30; index++) await scanCode();

  expect(await screen.findAllByText('You are marked present')).toHaveLength(1);
  await phone.getServices().queue.flush();
  expect(await readScans(fixture)).toHaveLength(1);
});

it('"Scan another site" ignores the poster that is still in view', async () => {
  jest.useFakeTimers({ doNotFake: REAL_TIME_APIS });
  await scanCode();
  await pressButton('Scan another site');

  await scanCode();

  expect(screen.getByText('Point at the site’s QR code')).toBeOnTheScreen();
});

it('"Scan again" after a rejection scans the poster that is still in view', async () => {
  jest.useFakeTimers({ doNotFake: REAL_TIME_APIS });
  await scanCode({ distanceM: 300 });
  await pressButton('Scan again');

  await scanCode({ distanceM: 40 });

  expect(await screen.findByText('You are marked present')).toBeOnTheScreen();
});

it('F17: an approximate position asks for precise location and leads to Settings', async () => {
  await scanCode({ distanceM: 40, accuracyM: 2000 });

  expect(await screen.findByText('Precise location needed')).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(phone.device.openSettings).toHaveBeenCalled();
});

it('closes a result when the app leaves the foreground', async () => {
  await scanCode();
  await screen.findByText('You are marked present');

  await phone.emitEvent('foreground', false);

  expect(screen.queryByText('You are marked present')).toBeNull();
});

describe('offline', () => {
  beforeEach(() => phone.setAirplaneMode(true));

  it('shows a scan as pending on Today, and as marked after reconnecting', async () => {
    await scanCode();
    await pressButton('See today’s jobs');
    expect(await screen.findByText('Attendance pending upload')).toBeOnTheScreen();

    await phone.setAirplaneMode(false);
    expect(await screen.findByText('Attendance marked')).toBeOnTheScreen();
  });

  it('lists a scan as pending in History after a restart', async () => {
    await scanCode();
    await screen.findByText('Scan saved on your phone');

    await phone.restartApp('/supervisor/history/calendar');

    expect(await screen.findByText('Pending upload')).toBeOnTheScreen();
  });

  it('warns of the distance from the stored sites', async () => {
    await scanCode({ distanceM: 300 });

    expect(
      await screen.findByText('You are 300 m from Bus stand toilet. Come within 100 m and scan again.'),
    ).toBeOnTheScreen();
  });

  it('queues nothing while the clock is earlier than the last server time', async () => {
    jest.useFakeTimers({ now: subDays(new Date(), 1), doNotFake: REAL_TIME_APIS });

    await scanCode();

    expect(await screen.findByText('Your phone’s clock is behind')).toBeOnTheScreen();
    expect(phone.getServices().queue.store.getState().items).toEqual([]);
  });
});
