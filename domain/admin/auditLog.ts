import { z } from 'zod';

import { officialRoleSchema } from '../accounts/roles';
import { getAreaId } from '../areas/area';
import { PROJECT_STATUSES } from '../contractors/contractor';
import type { LocalizedText } from '../language';
import { idSchema, instantSchema } from '../schemas';
import type { AuditEntry } from './auditEntry';

const bilingualTextSchema = z.object({ hi: z.string(), en: z.string() });

/** Changed fields that the log shows with their new value. Parsing drops all others, so no id is shown. */
const auditValuesSchema = z
  .object({
    role: officialRoleSchema,
    isAdmin: z.boolean(),
    status: z.enum(PROJECT_STATUSES),
    venue: bilingualTextSchema,
    startsAt: instantSchema,
    date: z.iso.date(),
    startDate: z.iso.date(),
    dueDate: z.iso.date(),
    registrationNo: z.string(),
    phoneMasked: z.string(),
    reason: z.string(),
    progressPct: z.number(),
    lat: z.number(),
    lng: z.number(),
    radiusM: z.number(),
    version: z.number(),
    createdCount: z.number(),
    changedCount: z.number(),
  })
  .partial();
export type AuditValues = z.infer<typeof auditValuesSchema>;

/** Edited fields that the log only names, because their value is long or an id. */
const NAMED_FIELDS = [
  'name',
  'title',
  'nameHi',
  'level',
  'category',
  'highlight',
  'summary',
  'benefits',
  'eligibilityRules',
  'otherConditions',
  'howToApply',
  'informationDate',
  'kind',
  'contractorId',
  'sectionIds',
  'centroidLat',
  'centroidLng',
  'districtId',
  'blockId',
  'gpId',
] as const;

const operationSchema = z.enum([
  'created',
  'edited',
  'archived',
  'restored',
  'deactivated',
  'reactivated',
  'imported',
  'rotated',
  'linkIssued',
  'voided',
]);
export type AuditOperation = z.infer<typeof operationSchema>;

const OPERATION_BY_ACTION: Record<string, AuditOperation> = {
  createAccount: 'created',
  createPasswordLink: 'linkIssued',
  importRecords: 'imported',
  rotateSiteSecret: 'rotated',
  voidAttendance: 'voided',
};

const collectionNameSchema = z
  .enum([
    'areas',
    'attendance',
    'checklists',
    'contractors',
    'events',
    'holidays',
    'projects',
    'schemes',
    'sites',
    'users',
    'other',
  ])
  .catch('other');

/** An audit entry with names in place of ids. */
const auditItemSchema = z.object({
  id: z.string(),
  createdAt: instantSchema,
  areaId: idSchema.nullable(),
  /** Null for an operator command. */
  actorName: z.string().nullable(),
  collectionName: collectionNameSchema,
  recordName: bilingualTextSchema.nullable(),
  operation: operationSchema,
  values: auditValuesSchema,
  namedFields: z.array(z.enum(NAMED_FIELDS)),
});
export type AuditItem = z.infer<typeof auditItemSchema>;

const cursorSchema = z.object({ createdAt: instantSchema, id: idSchema });
export type AuditCursor = z.infer<typeof cursorSchema>;

export const getAuditLogSchema = z.object({ districtId: idSchema.nullish(), after: cursorSchema.nullish() });

export const auditPageSchema = z.object({ items: z.array(auditItemSchema), nextCursor: cursorSchema.nullable() });
export type AuditPage = z.infer<typeof auditPageSchema>;

/** `record` is the changed document as it is now. It supplies the name when the entry holds none. */
export function createAuditItem(entry: AuditEntry, actorName: string | null, record: object | undefined): AuditItem {
  const { id, createdAt, documentPath, changes } = entry;
  const operation = getOperation(entry);
  return {
    id,
    createdAt,
    areaId: getAreaId(entry),
    actorName,
    collectionName: collectionNameSchema.parse(documentPath.split('/')[0]),
    recordName: getRecordName({ ...record, ...changes }),
    operation,
    values: auditValuesSchema.parse(changes),
    namedFields: operation === 'created' ? [] : listNamedFields(entry),
  };
}

function listNamedFields({ action, changes }: AuditEntry): AuditItem['namedFields'] {
  // Actions other than saves record `name` to identify their subject, whether or not it changed.
  return NAMED_FIELDS.filter((field) => field in changes && (field !== 'name' || action.startsWith('save')));
}

function getOperation({ action, changes }: AuditEntry): AuditOperation {
  const operation = OPERATION_BY_ACTION[action];
  if (operation) return operation;
  if ('id' in changes) return 'created';
  if ('isArchived' in changes) return changes.isArchived ? 'archived' : 'restored';
  if ('isActive' in changes) return changes.isActive ? 'reactivated' : 'deactivated';
  return 'edited';
}

function getRecordName({ title, name, nameHi }: Record<string, unknown>): LocalizedText | null {
  const text = typeof name === 'string' ? { en: name, hi: nameHi ?? name } : (title ?? name);
  return bilingualTextSchema.safeParse(text).data ?? null;
}
