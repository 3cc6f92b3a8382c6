import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

const progress = { writtenCount: 250, totalCount: 1000 };

setUpRulesTest({ 'importProgress/ceoAdmin': progress });

testAccess('get', getDocument('importProgress/ceoAdmin'), ['ceoAdmin']);
testAccess('list', listDocuments('importProgress'), []);
testNoClientWrites('importProgress/ceoAdmin', progress);
