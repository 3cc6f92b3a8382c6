import { where } from 'firebase/firestore/lite';

import { GP_PATH, OFFICERS_OF_DISTRICT, OFFICERS_OF_GP, STATE_OFFICERS } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

const record = { ...GP_PATH, userId: 'supervisor' };
const holiday = { date: '2026-01-26', districtId: null };

setUpRulesTest({ 'attendance/stored': record, 'attendanceDays/stored': record, 'holidays/stored': holiday });

describe.each(['attendance', 'attendanceDays'])('%s', (name) => {
  testAccess('get', getDocument(`${name}/stored`), ['supervisor', ...OFFICERS_OF_GP]);
  testAccess('list by userId', listDocuments(name, where('userId', '==', 'supervisor')), [
    'supervisor',
    ...STATE_OFFICERS,
  ]);
  testAccess('list by gpId', listDocuments(name, where('gpId', '==', 'gp-1')), ['vdo', ...STATE_OFFICERS]);
  testAccess('list by districtId', listDocuments(name, where('districtId', '==', 'district-1')), OFFICERS_OF_DISTRICT);
  testNoClientWrites(`${name}/stored`, record);
});

describe('holidays', () => {
  testAccess('list', listDocuments('holidays'), [
    'supervisor',
    'otherSupervisor',
    'otherVdo',
    'otherBdo',
    'otherCeo',
    ...OFFICERS_OF_GP,
  ]);
  testNoClientWrites('holidays/stored', holiday);
});
