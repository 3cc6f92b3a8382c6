import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyResult } from 'concurrently';

import { runCommand } from '@/scripts/runCommand';

import { createLanConfig, getLanAddress } from './lan';
import { METRO_PORTS } from './metroPorts';

const DATA_OPTIONS = '--export-on-exit --import .dev-data/emulators';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * The Firebase CLI skips its data export and leaves Java running when it gets a second signal, and npm and concurrently
 * both forward Ctrl-C. It therefore runs in a process group of its own, and stops when its standard input closes.
 */
function startBackend(isLan: boolean, phoneHost = ''): ChildProcess {
  const configOption = isLan ? `--config ${createLanConfig()}` : '';
  const command = `npm run --silent with-emulators -- ${configOption} ${DATA_OPTIONS} "tsx dev/backend.ts ${phoneHost}"`;
  return spawn(command, { shell: true, detached: true, stdio: ['pipe', 'inherit', 'inherit'] });
}

function startBundlers(isLan: boolean, phoneHost: string): ConcurrentlyResult {
  const phoneCommand = `expo start dev/phone --go --port ${METRO_PORTS.phone} ${isLan ? '--lan' : '--localhost'}`;
  // Metro binds to "localhost", which can resolve to ::1, while the phone connects to 127.0.0.1.
  const phoneEnv = { REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost, NODE_OPTIONS: '--dns-result-order=ipv4first' };
  return concurrently(
    [
      // `raw` gives Expo the terminal, for its QR code and keyboard commands.
      { name: 'phone', command: phoneCommand, raw: true, env: phoneEnv },
      { name: 'browser', command: `expo start dev/browser --port ${METRO_PORTS.browser} --localhost` },
      { name: 'functions', command: 'npm run --silent build:dev-functions -- --watch' },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
}

runCommand(async () => {
  const { lan: isLan, 'backend-only': isBackendOnly } = parseArgs({
    options: { lan: { type: 'boolean', default: false }, 'backend-only': { type: 'boolean', default: false } },
  }).values;
  const phoneHost = isLan ? getLanAddress() : '127.0.0.1';

  console.log('Starting the emulators. Ctrl-C saves their data in .dev-data/ and stops everything.');
  const backend = startBackend(isLan, isBackendOnly ? undefined : phoneHost);
  const stopBackend = (): void => void backend.stdin?.end();
  for (const signal of STOP_SIGNALS) process.on(signal, stopBackend);

  const bundlers = isBackendOnly ? null : startBundlers(isLan, phoneHost);
  bundlers?.result.catch(() => (process.exitCode = 1)).finally(stopBackend);

  const [backendExitCode] = await once(backend, 'exit');
  for (const command of bundlers?.commands ?? []) command.kill();
  if (backendExitCode !== 0)
    throw new Error('The backend failed. If its saved data is the cause, run npm run dev:reset.');
});
