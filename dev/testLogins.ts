import type { CreateAccountRequest } from '@/domain/accounts/user';

import { MOHI_GP_ID, RAJSAMAND_BLOCK_ID, RAJSAMAND_DISTRICT_ID } from './seed/sampleAreas';

export const TEST_PASSWORD = 'ujla-gaon-dev';

/** The accounts that the seed creates in the emulator. The people are invented. */
export const TEST_LOGINS = {
  supervisor: {
    officialId: 'supervisor.mohi',
    name: 'Ramesh Gameti',
    role: 'supervisor',
    areaId: MOHI_GP_ID,
    isAdmin: false,
  },
  secondSupervisor: {
    officialId: 'supervisor2.mohi',
    name: 'Kamla Paliwal',
    role: 'supervisor',
    areaId: MOHI_GP_ID,
    isAdmin: false,
  },
  vdo: { officialId: 'vdo.mohi', name: 'Sunita Kumawat', role: 'vdo', areaId: MOHI_GP_ID, isAdmin: false },
  bdo: { officialId: 'bdo.rajsamand', name: 'Imran Sheikh', role: 'bdo', areaId: RAJSAMAND_BLOCK_ID, isAdmin: false },
  ceo: { officialId: 'ceo.rajsamand', name: 'Anjali Meena', role: 'ceo', areaId: RAJSAMAND_DISTRICT_ID, isAdmin: true },
  smd: { officialId: 'smd.state', name: 'Devendra Salvi', role: 'smd', areaId: null, isAdmin: true },
} satisfies Record<string, CreateAccountRequest>;

export type TestLoginName = keyof typeof TEST_LOGINS;
