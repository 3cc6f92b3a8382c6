import { createReadStream } from 'node:fs';
import { basename, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import { importKindSchema } from '@/domain/imports/report';
import { MAX_IMPORT_BYTES } from '@/domain/limits';
import { runImport } from '@/functions/src/imports/runImport';

import { formatImportReport } from './formatImportReport';
import { assertAccountSettings, createOperatorContext } from './operatorContext';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run import -- <${importKindSchema.options.join('|')}> <file.csv|file.xlsx> [--dry-run]`;

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean', default: false } },
  });
  const [kindArgument, fileArgument, ...extraArguments] = positionals;
  const kind = importKindSchema.safeParse(kindArgument).data;
  if (!kind || !fileArgument || extraArguments.length > 0) throw new Error(USAGE);

  // npm runs a script in the package root, and INIT_CWD is the directory in which the command was typed.
  const filePath = resolve(process.env.INIT_CWD ?? '.', fileArgument);
  // `end` is inclusive, so an oversized file is read one byte past the limit: enough to refuse it.
  const bytes = await buffer(createReadStream(filePath, { end: MAX_IMPORT_BYTES }));

  const context = createOperatorContext();
  if (kind === 'accounts') await assertAccountSettings(context);

  const report = await runImport(context, {
    kind,
    bytes,
    fileName: basename(filePath),
    isDryRun: values['dry-run'],
    onProgress: async ({ writtenCount, totalCount }) => console.log(`Written: ${writtenCount} of ${totalCount}`),
  });
  if (report.problemCount > 0) throw new Error(formatImportReport(report));
  console.log(formatImportReport(report));
});
