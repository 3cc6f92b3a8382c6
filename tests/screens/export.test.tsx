import { screen, waitFor } from '@testing-library/react-native';

import { addCalendarMonths, getCalendarMonth } from '@/domain/time';
import { createArea } from '@/tests/support/areas';
import { fileComplaint } from '@/tests/support/complaints';
import { sharedContext as context } from '@/tests/support/context';
import { parseExportZip } from '@/tests/support/exportZip';
import { inspectSite } from '@/tests/support/inspections';
import { createSite } from '@/tests/support/sites';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

import { pressButton, pressControl } from './support/actions';
import { launchAsOfficial } from './support/launch';

let fixture, bdo;

async function createRecords(gpFixture, monthOffset) {
  const now = new Date(`${addCalendarMonths(getCalendarMonth(new Date()), monthOffset)}-15T06:00:00Z`);
  await fileComplaint(gpFixture, { now });
  await inspectSite(gpFixture, await createSite(gpFixture), { now });
}

beforeAll(async () => {
  fixture = await createStaffedGp();
  bdo = await createOfficial(context, 'bdo', fixture.block);
  const otherBlockGp = await createArea(context, 'gp', await createArea(context, 'block', fixture.district));

  await createRecords(fixture, -1);
  await createRecords(fixture, -2);
  await createRecords({ context, gp: otherBlockGp, vdo: await createOfficial(context, 'vdo', otherBlockGp) }, -1);
});

function openExport(official = bdo, path = '/bdo/export') {
  return launchAsOfficial(official, path);
}

async function waitForSharedFile({ device }) {
  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
  return device.sharing.shareFile.mock.lastCall[0];
}

it('acceptance check 10: a BDO exports last month, and the share sheet gets both CSV files of their block', async () => {
  const phone = await openExport();

  await pressControl('checkbox', 'Last month');
  await pressButton('Export and share');

  const file = await waitForSharedFile(phone);
  const expectedRows = [expect.objectContaining({ Block: fixture.block.name, 'Gram Panchayat': fixture.gp.name })];
  expect(file).toMatchObject({ mimeType: 'application/zip', encoding: 'base64' });
  expect(parseExportZip(file.content)).toEqual({ 'complaints.csv': expectedRows, 'inspections.csv': expectedRows });
});

it('exports the chosen preset across all the blocks of a CEO', async () => {
  await openExport(await createOfficial(context, 'ceo', fixture.district), '/export');

  await pressControl('checkbox', 'Last 3 months');
  await pressButton('Export and share');

  expect(await screen.findByText('3 complaints · 3 inspections')).toBeOnTheScreen();
});

it('shares nothing when the chosen dates have no records', async () => {
  const phone = await openExport();

  await pressButton(/^From:/);
  await pressButton(/^16 /);
  await pressButton('Export and share');

  expect(await screen.findByText('No records on these dates')).toBeOnTheScreen();
  expect(phone.device.sharing.shareFile).not.toHaveBeenCalled();
});

it('blocks a range that ends before it starts', async () => {
  await openExport();

  await pressButton(/^From:/);
  await pressButton(/^16 /);
  await pressButton(/^To:/);
  await pressButton(/^10 /);

  expect(screen.getByText('Choose a date on or after the From date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
});

it('says that the server cannot be reached while offline', async () => {
  const phone = await openExport();
  await phone.setAirplaneMode(true);

  await pressButton('Export and share');

  expect(await screen.findByText(/^Could not reach the server/)).toBeOnTheScreen();
});

it('shares a finished export again without a connection', async () => {
  const phone = await openExport();
  await pressButton('Export and share');
  const file = await waitForSharedFile(phone);
  await phone.setAirplaneMode(true);

  await pressButton('Share again');

  expect(phone.device.sharing.shareFile.mock.calls).toEqual([[file], [file]]);
});
