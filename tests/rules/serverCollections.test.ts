import { GP_PATH } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

const collectionNames = [
  'complaintNumbers',
  'dailyUsage',
  'media',
  'mediaDigests',
  'mediaFiles',
  'processedRequests',
  'recentComplaints',
  'unknownCollection',
];
const data = { ...GP_PATH, ownerId: 'citizen', callerId: 'citizen' };

setUpRulesTest(Object.fromEntries(collectionNames.map((name) => [`${name}/stored`, data])));

describe.each(collectionNames)('%s', (name) => {
  testAccess('get', getDocument(`${name}/stored`), []);
  testAccess('list', listDocuments(name), []);
  testNoClientWrites(`${name}/stored`, data);
});
