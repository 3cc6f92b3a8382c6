import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createUniqueId } from '@/tests/support/context';
import { runScript } from '@/tests/support/scripts';

import { createAreaCsv, MOHI_ROW } from './areaCsv';

const filePath = join(tmpdir(), `areas-${createUniqueId()}.csv`);

afterAll(() => rm(filePath));

async function runImportCommand(rows, projectId = `demo-${createUniqueId()}`) {
  await writeFile(filePath, createAreaCsv(rows));
  return runScript('import', ['areas', filePath], { GOOGLE_CLOUD_PROJECT: projectId });
}

describe('npm run import', () => {
  it('prints what it created', async () => {
    const stdout = await runImportCommand([MOHI_ROW]);

    expect(stdout).toContain('gp: 1 created, 0 changed, 0 unchanged\nImport complete.');
  });

  it('fails with the row, column and cause of a problem', async () => {
    await expect(runImportCommand([{ ...MOHI_ROW, gp_name_hi: '????' }])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Row 2, gp_name_hi, "????": Characters were lost'),
    });
  });

  it('refuses to run without a named project', async () => {
    await expect(runImportCommand([MOHI_ROW], '')).rejects.toThrow('Set GOOGLE_CLOUD_PROJECT');
  });
});
