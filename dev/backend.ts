import { once } from 'node:events';

import { runCommand } from '@/scripts/runCommand';

import { DEV_PROJECT_ID, EMULATOR_PORTS } from './emulators';
import { createConsolePushSender } from './functions/consolePushSender';
import { createEmulatorContext } from './functions/emulatorContext';
import { METRO_PORTS } from './metroPorts';
import { runScheduledHandlers } from './scheduledHandlers';
import { seedEmulators } from './seed/seedEmulators';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const SCHEDULE_INTERVAL_MS = 60_000;

function printEntry(label: string, value: string): void {
  console.log(`  ${label.padEnd(20)}${value}`);
}

function printSummary(phoneHost: string | undefined): void {
  console.log(`\nEmulators of project ${DEV_PROJECT_ID}`);
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) printEntry(name, `http://127.0.0.1:${port}`);

  if (phoneHost) {
    console.log('\nApp');
    printEntry('Browser preview', `http://localhost:${METRO_PORTS.browser}`);
    printEntry('Expo Go', `exp://${phoneHost}:${METRO_PORTS.phone}`);
  }

  console.log(`\nTest logins, with password ${TEST_PASSWORD}. Citizens need none: choose Rajsamand, Rajsamand, Mohi.`);
  for (const { officialId, name, isAdmin } of Object.values(TEST_LOGINS)) {
    printEntry(officialId, isAdmin ? `${name}, administrator` : name);
  }
  console.log('\nBackend ready');
}

// start.ts runs this file inside the emulators, and closes its standard input to stop them.
runCommand(async () => {
  const [phoneHost] = process.argv.slice(2);
  const context = createEmulatorContext();
  await seedEmulators(context);

  const scheduleContext = { ...context, pushSender: createConsolePushSender(context.firestore) };
  await runScheduledHandlers(scheduleContext);
  const timer = setInterval(() => runScheduledHandlers(scheduleContext), SCHEDULE_INTERVAL_MS);
  printSummary(phoneHost);

  await once(process.stdin.resume(), 'end');
  clearInterval(timer);
});
