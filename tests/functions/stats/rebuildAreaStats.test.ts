import { recountRecords } from '@/functions/src/stats/areaStatsRecount';
import { rebuildAreaStats } from '@/functions/src/stats/rebuildAreaStats';
import { scanSite } from '@/tests/support/attendance';
import { fileComplaint } from '@/tests/support/complaints';
import { createIsolatedContext } from '@/tests/support/context';
import { readAreaStats } from '@/tests/support/documents';
import { inspectSite } from '@/tests/support/inspections';
import { runScript } from '@/tests/support/scripts';
import { createSite } from '@/tests/support/sites';
import { createStaffedGp } from '@/tests/support/staffedGp';

jest.mock('@/functions/src/stats/areaStatsRecount', () => {
  const actualModule = jest.requireActual('@/functions/src/stats/areaStatsRecount');
  return { ...actualModule, recountRecords: jest.fn(actualModule.recountRecords) };
});

let fixture, context, areaStats;
beforeEach(async () => {
  context = createIsolatedContext();
  areaStats = context.firestore.collection('areaStats');
  fixture = await createStaffedGp(context);
  await fileComplaint(fixture);
});

async function readAllStats() {
  return (await areaStats.get()).docs.map((snapshot) => snapshot.data());
}

async function scanNewSite() {
  await scanSite({ ...fixture, site: await createSite(fixture) });
}

describe('rebuildAreaStats', () => {
  it('recreates what the handlers stored for a complaint, an inspection and two scans of one day', async () => {
    await inspectSite(fixture, await createSite(fixture), { failedCount: 1 });
    await scanNewSite();
    await scanNewSite();
    const expectedStats = await readAllStats();
    await context.firestore.recursiveDelete(areaStats);

    await rebuildAreaStats(context);

    expect(await readAllStats()).toEqual(expectedStats);
  });

  it('corrects a wrong counter and drops a field that no record supports', async () => {
    const expectedStats = await readAllStats();
    await areaStats.doc(`${fixture.gp.id}_allTime`).update({ openCount: 9, presentCountByDate: { '2026-03-02': 1 } });

    await rebuildAreaStats(context);

    expect(await readAllStats()).toEqual(expectedStats);
  });

  it('removes the document of a month without records', async () => {
    await areaStats.doc(`${fixture.gp.id}_2020-01`).create({ receivedCount: 4 });

    await rebuildAreaStats(context);

    expect(await readAreaStats(context, fixture.gp.id, '2020-01')).toBeUndefined();
  });

  it('skips a document that a new complaint changes during the run', async () => {
    await areaStats.doc(`${fixture.gp.id}_allTime`).update({ rejectedCount: 9 });
    jest.mocked(recountRecords).mockImplementationOnce(async () => {
      const recount = await recountRecords(context);
      await fileComplaint(fixture);
      return recount;
    });

    expect(await rebuildAreaStats(context)).toMatchObject({ corrected: 0, skipped: 1 });
    expect(await readAreaStats(context, fixture.gp.id)).toMatchObject({ receivedCount: 2 });
  });
});

describe('npm run rebuild-stats', () => {
  it('rebuilds the project that GOOGLE_CLOUD_PROJECT names and prints the totals', async () => {
    await areaStats.doc(`${fixture.gp.id}_allTime`).delete();

    const stdout = await runScript('rebuildStats', [], { GOOGLE_CLOUD_PROJECT: context.auth.app.options.projectId });

    expect(stdout).toContain('5 unchanged, 1 created, 0 corrected, 0 removed, 0 skipped');
  });
});
