import { orderBy, where } from 'firebase/firestore/lite';

import { GP_PATH, OFFICERS_OF_DISTRICT, OFFICERS_OF_GP, STATE_OFFICERS } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

const complaint = { ...GP_PATH, citizenId: 'citizen', assigneeId: 'supervisor', status: 'assigned' };
const event = { actorId: 'citizen', at: '2026-01-01T00:00:00.000Z' };
const readers = ['citizen', 'supervisor', ...OFFICERS_OF_GP];

setUpRulesTest({
  'complaints/assigned': complaint,
  'complaints/assigned/events/first': event,
  'complaints/withStaleAssignee': { ...complaint, assigneeId: 'staleSupervisor' },
  'complaints/withInactiveAssignee': { ...complaint, assigneeId: 'inactiveSupervisor' },
});

describe('one complaint', () => {
  testAccess('get', getDocument('complaints/assigned'), readers);
  testAccess('get with a stale assignee', getDocument('complaints/withStaleAssignee'), ['citizen', ...OFFICERS_OF_GP]);
  testAccess('get with an inactive assignee', getDocument('complaints/withInactiveAssignee'), [
    'citizen',
    ...OFFICERS_OF_GP,
  ]);
  testAccess('get before it is stored', getDocument('complaints/queued'), [
    'citizen',
    'otherCitizen',
    ...STATE_OFFICERS,
  ]);
  testNoClientWrites('complaints/assigned', complaint);
});

describe('lists', () => {
  const listComplaints = (...constraints) => listDocuments('complaints', ...constraints);
  const statusFilter = where('status', 'in', ['assigned', 'inProgress']);
  const assigneeFilter = where('assigneeId', '==', 'supervisor');
  const numberFilters = [where('number', '>=', '739'), where('number', '<', '740')];
  const newestFirst = orderBy('createdAt', 'desc');

  testAccess('list by citizenId', listComplaints(where('citizenId', '==', 'citizen'), newestFirst), [
    'citizen',
    ...STATE_OFFICERS,
  ]);
  testAccess('list by assigneeId and dueAt', listComplaints(assigneeFilter, statusFilter, orderBy('dueAt')), [
    'supervisor',
    ...STATE_OFFICERS,
  ]);
  testAccess(
    'list by assigneeId and updatedAt',
    listComplaints(assigneeFilter, statusFilter, orderBy('updatedAt', 'desc')),
    ['supervisor', ...STATE_OFFICERS],
  );

  describe.each([
    ['GP', [where('gpId', '==', 'gp-1')], ['vdo', ...STATE_OFFICERS]],
    ['block', [where('blockId', '==', 'block-1')], ['bdo', ...STATE_OFFICERS]],
    ['district', [where('districtId', '==', 'district-1')], OFFICERS_OF_DISTRICT],
    ['state', [], STATE_OFFICERS],
  ])('of the %s', (_scope, scopeFilters, officers) => {
    testAccess('list by createdAt', listComplaints(...scopeFilters, statusFilter, newestFirst), officers);
    testAccess('list by dueAt', listComplaints(...scopeFilters, statusFilter, orderBy('dueAt')), officers);
    testAccess('search by number prefix', listComplaints(...scopeFilters, ...numberFilters), officers);
  });
});

describe('events', () => {
  testAccess('get', getDocument('complaints/assigned/events/first'), readers);
  testAccess('list', listDocuments('complaints/assigned/events', orderBy('at')), readers);
  testAccess('list before the complaint is stored', listDocuments('complaints/queued/events', orderBy('at')), [
    'citizen',
    'otherCitizen',
    ...STATE_OFFICERS,
  ]);
  testNoClientWrites('complaints/assigned/events/first', event);
});
