import type { Scheme } from '@/domain/schemes/scheme';

import { SANITATION_SCHEMES } from './sanitationSchemes';
import { WELFARE_SCHEMES } from './welfareSchemes';

export type StarterScheme = Omit<Scheme, 'isArchived' | 'updatedAt'>;

export function createStarterSchemes(now: Date): Scheme[] {
  return [...SANITATION_SCHEMES, ...WELFARE_SCHEMES].map((scheme) => ({
    ...scheme,
    isArchived: false,
    updatedAt: now.toISOString(),
  }));
}
