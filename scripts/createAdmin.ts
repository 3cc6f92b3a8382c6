import { parseArgs } from 'node:util';

import { z } from 'zod';

import { createAccountSchema } from '@/domain/accounts/user';
import { createStateAdministrator } from '@/functions/src/accounts/createStateAdministrator';
import { installDefaultChecklist } from '@/functions/src/inspections/installDefaultChecklist';
import { installStarterSchemes } from '@/functions/src/schemes/installStarterSchemes';

import { assertAccountSettings, createOperatorContext } from './operatorContext';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run create-admin -- <official-id> "<name>"';

const argumentsSchema = createAccountSchema.pick({ officialId: true, name: true });

runCommand(async () => {
  const [officialId, ...nameWords] = parseArgs({ allowPositionals: true }).positionals;
  const parsed = argumentsSchema.safeParse({ officialId, name: nameWords.join(' ') });
  if (!parsed.success) throw new Error(`${USAGE}\n${z.prettifyError(parsed.error)}`);

  const context = createOperatorContext();
  await assertAccountSettings(context);

  const now = new Date();
  const resetLink = await createStateAdministrator(context, parsed.data, now);
  await installStarterSchemes(context, now);
  await installDefaultChecklist(context, now);

  console.log('The starter schemes and the default checklist are installed.');
  console.log(`"${parsed.data.officialId}" is a state administrator. Set the password within an hour at:`);
  console.log(resetLink);
});
