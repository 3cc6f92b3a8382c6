import { countOverdueDays, groupProjectsByContractor, summarizeContractors } from './projects';

const now = new Date('2026-03-10T12:00:00+05:30');

const createContractor = (id, isArchived = false) => ({ id, name: id, isArchived });
const createProject = (contractorId, status, dueDate) => ({ contractorId, status, dueDate });

describe('countOverdueDays', () => {
  const project = { status: 'inProgress', dueDate: '2026-03-10' };

  it('is 0 in the last minute of the due date at +05:30', () => {
    expect(countOverdueDays(project, new Date('2026-03-10T23:59:00+05:30'))).toBe(0);
  });

  it('is 1 from the first minute of the next date at +05:30', () => {
    expect(countOverdueDays(project, new Date('2026-03-11T00:00:00+05:30'))).toBe(1);
  });

  it.each([
    ['notStarted', 9],
    ['halted', 9],
    ['completed', 0],
  ])('gives a %s project that was due 9 days ago %i', (status, expectedDayCount) => {
    expect(countOverdueDays({ status, dueDate: '2026-03-01' }, now)).toBe(expectedDayCount);
  });
});

describe('summarizeContractors', () => {
  const contractors = [createContractor('early'), createContractor('idle'), createContractor('late')];
  const projects = [
    createProject('early', 'inProgress', '2026-04-01'),
    createProject('late', 'halted', '2026-02-01'),
    createProject('late', 'inProgress', '2026-03-01'),
    createProject('late', 'completed', '2026-01-01'),
  ];

  it('counts the unfinished, halted and overdue projects of the district', () => {
    const { totals } = summarizeContractors(contractors, projects, now);

    expect(totals).toEqual({ unfinishedCount: 3, haltedCount: 1, overdueCount: 2 });
  });

  it('lists the contractor with most overdue projects first', () => {
    expect(summarizeContractors(contractors, projects, now).contractors).toMatchObject([
      { id: 'late', unfinishedCount: 2, overdueCount: 2 },
      { id: 'early', unfinishedCount: 1, overdueCount: 0 },
      { id: 'idle', unfinishedCount: 0, overdueCount: 0 },
    ]);
  });

  it('keeps an archived contractor only while they have unfinished work', () => {
    const archived = [createContractor('idle', true), createContractor('late', true)];

    expect(summarizeContractors(archived, projects, now).contractors).toMatchObject([{ id: 'late' }]);
  });
});

describe('groupProjectsByContractor', () => {
  const contractors = [createContractor('a'), createContractor('b')];

  it('leaves out a contractor without a project', () => {
    const groups = groupProjectsByContractor(contractors, [createProject('b', 'halted', '2026-01-01')]);

    expect(groups).toMatchObject([{ id: 'b' }]);
  });

  it('lists unfinished work by earliest due date, then completed work by latest', () => {
    const [{ projects }] = groupProjectsByContractor(contractors, [
      createProject('a', 'completed', '2024-01-01'),
      createProject('a', 'notStarted', '2026-06-01'),
      createProject('a', 'completed', '2025-01-01'),
      createProject('a', 'halted', '2026-02-01'),
    ]);

    expect(projects.map(({ dueDate }) => dueDate)).toEqual(['2026-02-01', '2026-06-01', '2025-01-01', '2024-01-01']);
  });
});
