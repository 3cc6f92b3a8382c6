import { where } from 'firebase/firestore/lite';

import { DISTRICT_PATH } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

setUpRulesTest({ 'auditLog/stored': DISTRICT_PATH, 'readiness/stored': DISTRICT_PATH });

describe.each(['auditLog', 'readiness'])('%s', (name) => {
  testAccess('get', getDocument(`${name}/stored`), ['ceoAdmin', 'smdAdmin']);
  testAccess('list by districtId', listDocuments(name, where('districtId', '==', 'district-1')), [
    'ceoAdmin',
    'smdAdmin',
  ]);
  testAccess('list', listDocuments(name), ['smdAdmin']);
  testNoClientWrites(`${name}/stored`, DISTRICT_PATH);
});
