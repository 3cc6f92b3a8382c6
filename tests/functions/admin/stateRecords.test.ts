import { createDefaultChecklist } from '@/domain/inspections/defaultChecklist';
import { saveChecklist } from '@/functions/src/admin/saveChecklist';
import { saveScheme } from '@/functions/src/admin/saveScheme';
import { getCollection } from '@/functions/src/core/collections';
import { installDefaultChecklist } from '@/functions/src/inspections/installDefaultChecklist';
import { createStarterSchemes } from '@/functions/src/schemes/starterSchemes';
import { createDistrictAdministrator } from '@/tests/support/administrators';
import { createIsolatedContext } from '@/tests/support/context';
import { STATE_ADMINISTRATOR } from '@/tests/support/sites';

import { expectRefusal } from '../support/expectRefusal';

const now = new Date('2026-03-01T00:00:00Z');

let context;

beforeEach(() => {
  context = createIsolatedContext();
});

async function readCollection(name) {
  return (await getCollection(context, name).get()).docs.map((snapshot) => snapshot.data());
}

describe('saveScheme', () => {
  const [scheme] = createStarterSchemes(now);
  const actor = createDistrictAdministrator({ id: 'district-1' });

  it('lets a district administrator edit a scheme that the state published', async () => {
    await saveScheme(context, { actor: STATE_ADMINISTRATOR, data: scheme, now });

    await saveScheme(context, { actor, data: { ...scheme, eligibilityRules: [] }, now });

    expect(await readCollection('schemes')).toEqual([{ ...scheme, eligibilityRules: [] }]);
  });

  it("audits a scheme under its administrator's district", async () => {
    await saveScheme(context, { actor, data: scheme, now });

    expect(await readCollection('auditLog')).toMatchObject([{ districtId: 'district-1' }]);
  });

  it('keeps updatedAt when nothing changes', async () => {
    await saveScheme(context, { actor, data: scheme, now });

    await saveScheme(context, { actor, data: scheme, now: new Date() });

    expect(await readCollection('schemes')).toMatchObject([{ updatedAt: now.toISOString() }]);
  });
});

describe('saveChecklist', () => {
  const { sections } = createDefaultChecklist(now);

  beforeEach(() => installDefaultChecklist(context, now));

  function publishSections(editedSections, baseVersion = 1) {
    return saveChecklist(context, { actor: STATE_ADMINISTRATOR, data: { baseVersion, sections: editedSections }, now });
  }

  it('adds the next version and keeps the edited one', async () => {
    await publishSections(sections.slice(1));

    expect(await readCollection('checklists')).toMatchObject([
      { version: 1, sections },
      { version: 2, sections: sections.slice(1) },
    ]);
  });

  it('adds no version when nothing changes', async () => {
    expect(await publishSections(sections)).toEqual({ version: 1 });
  });

  it('returns the same version for a retried request', async () => {
    await publishSections(sections.slice(1));

    expect(await publishSections(sections.slice(1))).toEqual({ version: 2 });
  });

  it('refuses an edit of a superseded version', async () => {
    await publishSections(sections.slice(1));

    await expectRefusal(publishSections(sections.slice(2)), 'editConflict');
  });

  it('refuses a baseVersion that does not exist', async () => {
    await expectRefusal(publishSections(sections, 7), 'notFound');
  });
});
