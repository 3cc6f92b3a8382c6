import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { DEV_EMAIL_DOMAIN, DEV_PROJECT_ID } from '@/dev/emulators';

/** Runs an operator command against the emulators and returns its output. */
export async function runScript(name: string, args: string[], envOverrides = {}): Promise<string> {
  const env = {
    ...process.env,
    GCLOUD_PROJECT: '',
    GOOGLE_CLOUD_PROJECT: DEV_PROJECT_ID,
    OFFICIAL_EMAIL_DOMAIN: DEV_EMAIL_DOMAIN,
    ...envOverrides,
  };
  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', `scripts/${name}.ts`, ...args], {
    env,
  });
  return stdout;
}
