import { applyAccountChange } from '@/domain/accounts/accountChange';
import type { OfficialUser } from '@/domain/accounts/user';
import { getAreaId } from '@/domain/areas/area';
import type { Contractor } from '@/domain/contractors/contractor';
import {
  accountRowSchema,
  getAccountCells,
  listRowAreaIds,
  resolveAccountRow,
  type AccountValues,
} from '@/domain/imports/accountRows';
import { compareRecords } from '@/domain/imports/plannedRecords';
import type { PlannedRecord } from '@/domain/imports/report';
import { mapRows, removeRepeatedRows } from '@/domain/imports/rows';

import { createOfficialUid, importAuthAccounts } from '../accounts/authAccounts';
import { changeAccount } from '../accounts/changeAccount';
import { createAccountDocuments } from '../accounts/provisionAccount';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/readDocuments';
import { createSteps, type ImportOrigin, type ImportPlan } from './importPlan';
import { readTable } from './readTable';
import { readDistrictDocuments } from './storedRecords';

const CONCURRENT_CHANGE_COUNT = 25;

interface PlannedAccount extends PlannedRecord {
  values: AccountValues;
}

export async function planAccountImport(
  context: ServerContext,
  bytes: Buffer,
  origin: ImportOrigin,
): Promise<ImportPlan> {
  const table = removeRepeatedRows(await readTable(bytes, accountRowSchema), (row) => row.official_id);
  const areaIds = table.rows.flatMap(({ values }) => listRowAreaIds(values));
  const uids = table.rows.map(({ values }) => createOfficialUid(values.official_id));
  const areas = await readDocuments(getCollection(context, 'areas'), areaIds);
  const users = await readDocuments(getCollection(context, 'users'), uids);
  const contractors = await readDistrictDocuments(getCollection(context, 'contractors'), areas);

  const { rows, problems } = mapRows(table, (row) => {
    const user = users.get(createOfficialUid(row.official_id));
    const stored = user?.role === 'citizen' ? undefined : user;
    return planAccount(
      resolveAccountRow(row, stored, { areas, contractors, scope: origin.scope }),
      stored,
      contractors,
    );
  });
  const records = rows.map(({ values }) => values);
  const newAccounts = records.filter(({ outcome }) => outcome === 'created');
  const changedAccounts = records.filter(({ outcome }) => outcome === 'changed');

  return {
    records,
    problems,
    steps: [
      ...createSteps(newAccounts, (batch) => createAccounts(context, batch, origin.now)),
      ...createSteps(changedAccounts, (batch) => changeAccounts(context, batch, origin), CONCURRENT_CHANGE_COUNT),
    ],
  };
}

function planAccount(
  values: AccountValues,
  stored: OfficialUser | undefined,
  contractors: Contractor[],
): PlannedAccount {
  const record = { recordType: 'account', label: `${values.name} (${values.officialId})`, values } as const;
  if (!stored) return { ...record, outcome: 'created', changes: [] };

  const after = applyAccountChange(stored, values, values.area);
  const { outcome, changes } = compareRecords(stored, after, (account) => getAccountCells(account, contractors));
  // An interrupted run can have stored the account without finishing its Auth account.
  return { ...record, outcome: stored.isChangePending ? 'changed' : outcome, changes };
}

async function createAccounts(context: ServerContext, records: PlannedAccount[], now: Date): Promise<void> {
  const users = getCollection(context, 'users');
  const accounts: OfficialUser[] = [];
  const creationBatch = context.firestore.batch();
  const completionBatch = context.firestore.batch();

  for (const { values } of records) {
    const { account, posting } = createAccountDocuments(
      { ...values, isAdmin: values.isAdmin ?? false },
      values.area,
      now,
    );
    accounts.push(account);
    creationBatch.create(users.doc(account.id), account);
    if (posting) creationBatch.create(getCollection(context, 'postings').doc(posting.id), posting);
    completionBatch.update(users.doc(account.id), { isChangePending: false });
  }

  // `create` fails for an ID that was taken since the plan, before Auth could overwrite that account's password.
  await creationBatch.commit();
  await importAuthAccounts(context, accounts);
  await completionBatch.commit();
}

async function changeAccounts(context: ServerContext, records: PlannedAccount[], origin: ImportOrigin): Promise<void> {
  await Promise.all(
    records.map(({ values: { officialId, area, ...fields } }) =>
      changeAccount(context, { ...fields, uid: createOfficialUid(officialId), areaId: getAreaId(area) }, origin),
    ),
  );
}
