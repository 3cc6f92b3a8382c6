import { z } from 'zod';

import { AREA_TYPES } from '../areas/area';
import { contractorSchema, projectSchema } from '../contractors/contractor';
import { localEventSchema } from '../events/event';
import { codeCellSchema, latitudeCellSchema, longitudeCellSchema } from '../imports/cells';
import { checklistSchema, listQuestions } from '../inspections/checklist';
import { MAX_NAME_LENGTH } from '../limits';
import { idSchema, nameSchema } from '../schemas';
import { schemeSchema } from '../schemes/scheme';

// Forms and functions parse with these schemas. A `messageKey` is the translation that a form shows for the issue.

/** Ten digits, after an optional +91, 91 or 0. */
const PHONE_NUMBER_PATTERN = /^(\+?91|0)?[1-9]\d{9}$/;

export const saveSchemeSchema = schemeSchema.omit({ updatedAt: true });

export const saveEventSchema = localEventSchema.omit({ districtId: true, blockId: true, gpId: true, notifiedAt: true });

export const saveContractorSchema = contractorSchema.omit({ phoneMasked: true }).extend({
  /** An empty string keeps the stored number. */
  phoneNumber: z
    .string()
    .trim()
    .refine((text) => text === '' || PHONE_NUMBER_PATTERN.test(text.replace(/[\s()-]/g, '')), {
      params: { messageKey: 'admin.errors.phoneNumber' },
    }),
});

export const saveProjectSchema = projectSchema
  .omit({ districtId: true, blockId: true, gpName: true })
  .refine(({ startDate, dueDate }) => startDate <= dueDate, {
    path: ['dueDate'],
    params: { messageKey: 'admin.errors.dueBeforeStart' },
  })
  .refine(({ status, progressPct }) => status !== 'notStarted' || progressPct === 0, {
    path: ['progressPct'],
    params: { messageKey: 'admin.errors.notStartedProgress' },
  })
  .refine(({ status, progressPct }) => status !== 'completed' || progressPct === 100, {
    path: ['progressPct'],
    params: { messageKey: 'admin.errors.completedProgress' },
  });

/** Accepts the degrees that an import accepts, which rules out swapped coordinates and 0,0. */
function createDegreesSchema(cellSchema: z.ZodType<number, string>): z.ZodNumber {
  return z.number().refine((degrees) => cellSchema.safeParse(String(degrees)).success, {
    params: { messageKey: 'admin.errors.outsideIndia' },
  });
}
export const latitudeSchema = createDegreesSchema(latitudeCellSchema);
export const longitudeSchema = createDegreesSchema(longitudeCellSchema);

export const saveAreaSchema = z
  .object({
    /** An area's id comes from its code, so a new area must not replace one that already has the code. */
    isNew: z.boolean(),
    type: z.enum(AREA_TYPES),
    code: z
      .string()
      .trim()
      .refine((text) => codeCellSchema.safeParse(text).success, { params: { messageKey: 'admin.errors.areaCode' } })
      .transform((text) => codeCellSchema.parse(text)),
    parentId: idSchema.nullable(),
    name: nameSchema,
    nameHi: z
      .string()
      .trim()
      .max(MAX_NAME_LENGTH)
      .nullable()
      .transform((text) => text || null),
    centroidLat: latitudeSchema.nullable(),
    centroidLng: longitudeSchema.nullable(),
    isArchived: z.boolean(),
  })
  .refine(({ centroidLat, centroidLng }) => (centroidLat === null) === (centroidLng === null), {
    path: ['centroidLng'],
    params: { messageKey: 'admin.errors.incompleteCoordinates' },
  })
  .refine(({ type, parentId }) => (type === 'district') === (parentId === null), { path: ['parentId'] });

export const saveChecklistSchema = z.object({
  /** The version that was edited; 0 when there is none. */
  baseVersion: z.int().min(0),
  sections: checklistSchema.shape.sections.refine(
    (sections) => hasUniqueIds(sections) && hasUniqueIds(listQuestions(sections)),
  ),
});

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}
