import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { AREA_TYPES } from '@/domain/areas/area';
import { getCollection } from '@/functions/src/core/collections';
import { sharedContext } from '@/tests/support/context';
import { readGpComplaints } from '@/tests/support/documents';
import { createOfficial } from '@/tests/support/users';

import { setCameraImage } from './support/browser';
import { test } from './support/fixtures';
import { fileDrainageComplaint, startAndResolve, verifyAndAssign } from './support/lifecycle';

const ARADKA_GP_ID = 'gp-33827';

const dataDirectory = process.env.REAL_DATA_DIRECTORY;
const areas = getCollection(sharedContext, 'areas');

function countAreas(): Promise<number[]> {
  return Promise.all(
    AREA_TYPES.map(async (type) => (await areas.where('type', '==', type).count().get()).data().count),
  );
}

function readPhotos(): Buffer[] {
  const photoDirectory = path.join(dataDirectory, 'photos');
  return readdirSync(photoDirectory)
    .filter((fileName) => fileName.endsWith('.jpg'))
    .map((fileName) => readFileSync(path.join(photoDirectory, fileName)));
}

test.describe.configure({ mode: 'serial' });

test("Rajasthan's area file imports whole", async () => {
  const initialCounts = await countAreas();

  execFileSync('npm', ['run', 'import', '--', 'areas', path.join(dataDirectory, 'rajasthan-areas.csv')]);

  const addedCounts = (await countAreas()).map((count, index) => count - initialCounts[index]);
  expect(addedCounts).toEqual([41, 457, 14_461]);
});

test('a real photo goes through the lifecycle in a real GP', async ({ openApp }) => {
  const gp = (await areas.doc(ARADKA_GP_ID).get()).data();
  const coordinates = { lat: gp.centroidLat, lng: gp.centroidLng };
  const supervisorAccount = await createOfficial(sharedContext, 'supervisor', gp);
  const [citizen, vdo, supervisor] = await Promise.all([1, 2, 3].map(() => openApp({ coordinates })));
  await citizen.continueAsCitizen();
  await vdo.signIn(await createOfficial(sharedContext, 'vdo', gp));
  await supervisor.signIn(supervisorAccount);
  const [beforePhoto, afterPhoto] = readPhotos();

  setCameraImage(beforePhoto);
  await fileDrainageComplaint(citizen);
  await citizen.getText('Submitted').click();
  await verifyAndAssign(vdo, supervisorAccount.name);
  setCameraImage(afterPhoto);
  await startAndResolve(supervisor);
  await citizen.pressButton('Mark completed');

  await expect.poll(() => readGpComplaints(sharedContext, gp.id)).toMatchObject([{ status: 'closed' }]);
  const [complaint] = await readGpComplaints(sharedContext, gp.id);
  const { width, height, exif } = await sharp(await sharedContext.mediaStore.get(complaint.photoUrls[0])).metadata();
  expect({ longEdgePx: Math.max(width, height), exif }).toEqual({ longEdgePx: 1280, exif: undefined });
});
