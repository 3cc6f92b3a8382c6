import { appendFileSync, readdirSync, readFileSync } from 'node:fs';

import { test } from '@playwright/test';

import { ADMIN_ROLES, OFFICIAL_ROLES, ROLES, type Role } from '@/domain/accounts/roles';
import type { Language } from '@/domain/language';

type Viewer = Role | 'signedOut';

/** Who can reach each file under app/. The first matching prefix applies. */
const VIEWERS_BY_FILE_PREFIX: [string, readonly Viewer[]][] = [
  ...ROLES.map((role): [string, Role[]] => [`${role}/`, [role]]),
  ['(shared)/', ROLES],
  ['(official)/account', OFFICIAL_ROLES],
  ['(official)/areas/', ['bdo', 'ceo', 'smd']],
  ['(official)/contractors/', ['ceo', 'smd']],
  ['(official)/districts/', ['smd']],
  ['(official)/export', ['ceo']],
  ['(official)/inspections/', ['vdo', 'bdo']],
  ['(official)/', ['vdo', 'bdo', 'ceo', 'smd']],
  ['admin/areas/', ['smd']],
  ['admin/checklist', ['smd']],
  ['admin/', ADMIN_ROLES],
  ['index', ['signedOut']],
  ['privacy', ['signedOut', ...ROLES]],
  ['', ['signedOut', 'citizen']],
];

/** Playwright empties its output directory before each run. */
function getLogPath(language: Language): string {
  return `${test.info().project.outputDir}/routes-${language}.txt`;
}

/** Layouts and +not-found, which redirects, have no screen of their own. */
function listRouteFiles(): string[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file),
  );
}

function createPathnamePattern(routeFile: string): RegExp {
  const segments = routeFile
    .replace('.tsx', '')
    .split('/')
    .filter((segment) => segment !== 'index' && !segment.startsWith('('))
    .map((segment) => (segment.startsWith('[') ? '[^/]+' : segment));
  return new RegExp(`^/${segments.join('/')}$`);
}

export function recordCapture(language: Language, viewer: Viewer, pathname: string): void {
  const matchingFiles = listRouteFiles().filter((file) => createPathnamePattern(file).test(pathname));
  // As in the router, new.tsx takes precedence over [id].tsx.
  const routeFile = matchingFiles.find((file) => !file.includes('[')) ?? matchingFiles[0];
  appendFileSync(getLogPath(language), `app/${routeFile} as ${viewer}\n`);
}

export function listMissingCaptures(language: Language): string[] {
  const recordedCaptures = readFileSync(getLogPath(language), 'utf8').split('\n');
  return listRouteFiles()
    .flatMap((file) => {
      const [, viewers] = VIEWERS_BY_FILE_PREFIX.find(([prefix]) => file.startsWith(prefix));
      return viewers.map((viewer) => `app/${file} as ${viewer}`);
    })
    .filter((capture) => !recordedCaptures.includes(capture));
}
