import { where } from 'firebase/firestore/lite';

import { ALL_CALLERS, GP_PATH } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

const gp = { ...GP_PATH, type: 'gp', parentId: GP_PATH.blockId };

setUpRulesTest({ 'areas/gp-1': gp });

testAccess('get', getDocument('areas/gp-1'), ALL_CALLERS);
testAccess('list by parentId', listDocuments('areas', where('parentId', '==', gp.parentId)), ALL_CALLERS);
testNoClientWrites('areas/gp-1', gp);
