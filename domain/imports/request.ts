import { z } from 'zod';

import type { OfficialRole } from '../accounts/roles';
import { importKindSchema, type ImportKind } from './report';

export const IMPORT_TIMEOUT_SECONDS = 540;
const MAX_FILE_NAME_LENGTH = 255;

export const importRecordsSchema = z.object({
  /** Marks the progress that this call reports. */
  importId: z.uuid(),
  kind: importKindSchema,
  fileName: z.string().max(MAX_FILE_NAME_LENGTH),
  contentBase64: z.string(),
  isDryRun: z.boolean(),
});
export type ImportRecordsRequest = z.infer<typeof importRecordsSchema>;

export function getImportableKinds(administratorRole: OfficialRole): ImportKind[] {
  return importKindSchema.options.filter((kind) => kind !== 'areas' || administratorRole === 'smd');
}
