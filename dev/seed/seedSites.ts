import type { ServerContext } from '@/functions/src/core/context';
import { saveSite } from '@/functions/src/sites/saveSite';

import { MOHI_COORDINATES, MOHI_GP_ID } from './sampleAreas';
import { readSeededActor } from './seedAccounts';

const SAMPLE_SITES = [
  { id: 'site-mohi-bus-stand', gpId: MOHI_GP_ID, name: 'Bus stand toilet', ...MOHI_COORDINATES },
  { id: 'site-mohi-market', gpId: MOHI_GP_ID, name: 'Main market', lat: 25.0531, lng: 73.9436 },
  { id: 'site-mohi-school', gpId: MOHI_GP_ID, name: 'School lane', lat: 25.0544, lng: 73.9372 },
  { id: 'site-mohi-recovery', gpId: MOHI_GP_ID, name: 'Recovery centre', lat: 25.0462, lng: 73.9451, radiusM: 150 },
  { id: 'site-emri-temple', gpId: 'gp-9101002', name: 'Temple square', lat: 25.0204, lng: 73.9107 },
  { id: 'site-kelwa-market', gpId: 'gp-9101003', name: 'Vegetable market', lat: 25.1496, lng: 73.8411 },
  { id: 'site-gilund-toilet', gpId: 'gp-9102001', name: 'Community toilet', lat: 25.0308, lng: 74.2493 },
  { id: 'site-kuraj-pond', gpId: 'gp-9102002', name: 'Pond road', lat: 25.1012, lng: 74.1104 },
  { id: 'site-molela-potters', gpId: 'gp-9103001', name: 'Potters’ lane', lat: 24.9395, lng: 73.7208 },
];

export async function seedSites(context: ServerContext, now: Date): Promise<void> {
  const actor = await readSeededActor(context, 'ceo');
  for (const data of SAMPLE_SITES) await saveSite(context, { actor, data, now });
}
