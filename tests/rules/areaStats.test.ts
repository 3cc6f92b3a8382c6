import { where } from 'firebase/firestore/lite';

import {
  BLOCK_PATH,
  DISTRICT_PATH,
  GP_PATH,
  OFFICERS_OF_BLOCK,
  OFFICERS_OF_DISTRICT,
  OFFICERS_OF_GP,
  STATE_OFFICERS,
} from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

setUpRulesTest({
  'areaStats/gp-1_allTime': GP_PATH,
  'areaStats/block-1_allTime': BLOCK_PATH,
  'areaStats/district-1_allTime': DISTRICT_PATH,
});

testAccess('get of a GP', getDocument('areaStats/gp-1_allTime'), OFFICERS_OF_GP);
testAccess('get of a block', getDocument('areaStats/block-1_allTime'), OFFICERS_OF_BLOCK);
testAccess('get of a district', getDocument('areaStats/district-1_allTime'), OFFICERS_OF_DISTRICT);
testAccess('get of a month without activity', getDocument('areaStats/gp-1_2020-01'), [
  ...OFFICERS_OF_GP,
  'otherVdo',
  'otherBdo',
  'otherCeo',
  'supervisor',
  'otherSupervisor',
]);
testAccess('list by blockId', listDocuments('areaStats', where('blockId', '==', 'block-1')), [
  'bdo',
  ...STATE_OFFICERS,
]);
testAccess('list without a filter', listDocuments('areaStats'), STATE_OFFICERS);
testNoClientWrites('areaStats/gp-1_allTime', GP_PATH);
