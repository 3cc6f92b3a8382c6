import { rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import devConfig from '../firebase.dev.json';
import { EMULATOR_PORTS } from './emulators';

// In the repository root, because the Firebase CLI refuses a rules file outside the directory of its configuration.
const LAN_CONFIG_PATH = 'firebase.lan.json';

/** Returns this computer's address on the local network. Expo's own variable chooses among several interfaces. */
export function getLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('No network interface has an IPv4 address. Connect to the Wi-Fi that the phone uses.');
  return address;
}

/** Writes a configuration whose emulators listen on every interface, and returns its path. It is deleted on exit. */
export function createLanConfig(): string {
  const listeners = Object.entries(EMULATOR_PORTS).map(([name, port]) => [name, { host: '0.0.0.0', port }]);
  const emulators = { ...devConfig.emulators, ...Object.fromEntries(listeners) };
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify({ ...devConfig, emulators }));
  process.on('exit', () => rmSync(LAN_CONFIG_PATH, { force: true }));
  return LAN_CONFIG_PATH;
}
