import { screen } from '@testing-library/react-native';

import { listMonthDates } from '@/domain/attendance/calendar';
import { addCalendarMonths, getCalendarMonth } from '@/domain/time';
import { createFormatter } from '@/lib/i18n/formatter';
import {
  createDistrictHoliday,
  createGpWithSite,
  getMorning,
  readScans,
  scanSite,
  uploadScanLate,
  type GpWithSite,
} from '@/tests/support/attendance';
import { createComplaintInStatus } from '@/tests/support/complaints';
import { createPosition } from '@/tests/support/requests';
import { changeOfficial, createOfficial } from '@/tests/support/users';

import { pressButton, pressControl } from './support/actions';
import { launchAsOfficial } from './support/launch';
import { createOfficialPhone } from './support/testPhone';

const lastMonthDates = listMonthDates(addCalendarMonths(getCalendarMonth(new Date()), -1));
const firstMondayIndex = lastMonthDates.findIndex((date) => new Date(date).getUTCDay() === 1);
const [monday, tuesday, wednesday, thursday, , saturday] = lastMonthDates.slice(firstMondayIndex);
const { formatDate, formatFullDate } = createFormatter('en');

let fixture: GpWithSite;

// Last month the supervisor was posted for one week: present on Monday, a late upload for Tuesday, a holiday on
// Wednesday, a rejected scan on Thursday and no scan on Friday.
beforeEach(async () => {
  fixture = await createGpWithSite(getMorning(monday));
  await scanSite(fixture, { now: getMorning(monday) });
  await uploadScanLate(fixture, tuesday, wednesday);
  await createDistrictHoliday(fixture, wednesday);
  await scanSite(fixture, { now: getMorning(thursday), position: createPosition({ distanceM: 300 }) });
  await changeOfficial(fixture.context, fixture.supervisor, { isActive: false, now: getMorning(saturday) });
  await changeOfficial(fixture.context, fixture.supervisor, { isActive: true });
});

function getDayLabels(status: string) {
  return screen.getAllByLabelText(new RegExp(`: ${status}$`)).map((day) => day.props.accessibilityLabel);
}

describe("a supervisor's History", () => {
  it('shows the days of a month and its rejected scan', async () => {
    await launchAsOfficial(fixture.supervisor, '/supervisor/history/calendar');
    await pressButton('Previous month');

    await screen.findByLabelText(`${formatDate(thursday)}: Absent`);
    expect(getDayLabels('Present')).toEqual([monday, tuesday].map((date) => `${formatDate(date)}: Present`));
    expect(getDayLabels('Absent')).toHaveLength(2);
    expect(await screen.findByText('Too far')).toBeOnTheScreen();
  });

  it('marks the attended site on the map', async () => {
    await launchAsOfficial(fixture.supervisor, '/supervisor/history/map');
    await pressButton('Previous month');

    expect(await screen.findByText('Marker: Bus stand toilet')).toBeOnTheScreen();
  });

  it('F23: lists the sites and mounts no map in a build without a Maps key', async () => {
    const phone = await createOfficialPhone(fixture.supervisor);
    phone.device.MarkerMap = null;
    await phone.launchApp('/supervisor/history/map');
    await pressButton('Previous month');

    expect(await screen.findByText(`2 days · last on ${formatDate(tuesday)}`)).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('lists a resolved complaint', async () => {
    await createComplaintInStatus(fixture, 'resolved');

    await launchAsOfficial(fixture.supervisor, '/supervisor/history/resolved');

    expect(await screen.findByText('Drainage')).toBeOnTheScreen();
  });
});

it('a VDO voids a late upload offline, and the server gets it after reconnecting', async () => {
  const phone = await launchAsOfficial(fixture.vdo, '/vdo/reports');
  await pressButton('Previous month');
  await screen.findByText('2 present · 2 absent');
  await phone.setAirplaneMode(true);

  await pressButton('Cancel this scan');
  await pressControl('checkbox', 'Was on leave');
  await pressButton('Cancel permanently');
  expect(await screen.findByText('1 present · 3 absent')).toBeOnTheScreen();

  await phone.setAirplaneMode(false);
  await phone.getServices().queue.flush();
  expect(await readScans(fixture)).toContainEqual(
    expect.objectContaining({ date: tuesday, voidReason: 'Was on leave' }),
  );
});

it("a CEO reaches a rejected scan through its date and the supervisor's block", async () => {
  await launchAsOfficial(await createOfficial(fixture.context, 'ceo', fixture.district), '/ceo/attendance');

  await pressButton(/^Date:/);
  await pressButton('Previous month');
  await pressButton(formatFullDate(thursday));
  await screen.findByText('1 rejected scan');
  await pressControl('radio', 'Totals');
  await pressButton(new RegExp(fixture.block.name));
  await pressButton(/1 rejected scan/);

  expect(await screen.findByText('Too far')).toBeOnTheScreen();
});

it("a CEO's map marks the supervisor who was present on the chosen date", async () => {
  await launchAsOfficial(await createOfficial(fixture.context, 'ceo', fixture.district), '/ceo/attendance');

  await pressButton(/^Date:/);
  await pressButton('Previous month');
  await pressButton(formatFullDate(monday));
  await pressControl('radio', 'Map');

  expect(await screen.findByText(`Marker: ${fixture.supervisor.name}`)).toBeOnTheScreen();
});
