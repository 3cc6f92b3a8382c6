import { gpPathSchema } from '@/domain/areas/area';
import { saveContractor } from '@/functions/src/admin/saveContractor';
import { saveProject } from '@/functions/src/admin/saveProject';
import { createDistrictAdministrator } from '@/tests/support/administrators';
import { createArea, createAreas } from '@/tests/support/areas';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { createContractor, createProject } from '@/tests/support/contractors';
import { STATE_ADMINISTRATOR } from '@/tests/support/sites';

import { expectRefusal } from '../support/expectRefusal';
import { readAuditEntries, readRecord } from './storedRecords';

let areas;
let contractor;

beforeEach(async () => {
  areas = await createAreas(context);
  contractor = await createContractor(context, areas.district);
});

describe('saveContractor', () => {
  function editContractor(changes, actor = createDistrictAdministrator(areas.district)) {
    return saveContractor(context, { actor, data: { ...contractor, phoneNumber: '', ...changes }, now: new Date() });
  }

  it('stores only the masked phone number', async () => {
    await editContractor({ phoneNumber: '+91 98000 05555' });

    expect(await readRecord(`contractors/${contractor.id}`)).toEqual({ ...contractor, phoneMasked: '••••••5555' });
  });

  it('audits only the masked phone number', async () => {
    await editContractor({ phoneNumber: '9800005555' });

    const [entry] = await readAuditEntries(`contractors/${contractor.id}`);
    expect(entry.changes).toEqual({ phoneMasked: '••••••5555' });
  });

  it('keeps the stored number when phoneNumber is empty', async () => {
    await editContractor({ name: 'Gomti Builders' });

    expect(await readRecord(`contractors/${contractor.id}`)).toEqual({ ...contractor, name: 'Gomti Builders' });
  });

  it('refuses a new contractor without a phone number', async () => {
    await expectRefusal(editContractor({ id: createUniqueId(), registrationNo: 'RJ-2' }), 'invalidRequest');
  });

  it('refuses a registration number that the district already has', async () => {
    await expectRefusal(editContractor({ id: createUniqueId(), phoneNumber: '9800005555' }), 'alreadyExists');
  });

  it('refuses a change of district', async () => {
    const otherDistrict = await createArea(context, 'district', null);

    await expectRefusal(editContractor({ districtId: otherDistrict.id }, STATE_ADMINISTRATOR), 'invalidRequest');
  });

  it('refuses to archive a contractor with an active project', async () => {
    await createProject(context, contractor, areas.gp);

    await expectRefusal(editContractor({ isArchived: true }), 'recordInUse');
  });

  it('archives a contractor whose projects are archived', async () => {
    await createProject(context, contractor, areas.gp, { isArchived: true });

    await editContractor({ isArchived: true });

    expect(await readRecord(`contractors/${contractor.id}`)).toMatchObject({ isArchived: true });
  });
});

describe('saveProject', () => {
  async function editProject(changes) {
    const data = { ...(await createProject(context, contractor, areas.gp)), ...changes };
    await saveProject(context, { actor: createDistrictAdministrator(areas.district), data, now: new Date() });
    return readRecord(`projects/${data.id}`);
  }

  it('derives the area fields and gpName from gpId', async () => {
    const gp = await createArea(context, 'gp', await createArea(context, 'block', areas.district));

    expect(await editProject({ gpId: gp.id })).toMatchObject({ ...gpPathSchema.parse(gp), gpName: { name: gp.name } });
  });

  it("refuses another district's contractor", async () => {
    const { id } = await createContractor(context, await createArea(context, 'district', null));

    await expectRefusal(editProject({ contractorId: id }), 'invalidContractor');
  });

  it('refuses an archived contractor', async () => {
    const { id } = await createContractor(context, areas.district, { isArchived: true });

    await expectRefusal(editProject({ contractorId: id }), 'invalidContractor');
  });

  it("refuses another district's GP", async () => {
    const otherAreas = await createAreas(context);
    const { id } = await createContractor(context, otherAreas.district);

    await expectRefusal(editProject({ gpId: otherAreas.gp.id, contractorId: id }), 'outsideArea');
  });
});
