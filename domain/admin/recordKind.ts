/** The records that an administrator lists, edits and archives through the shared screens. */
export const RECORD_KINDS = {
  scheme: { collectionName: 'schemes', saveFunctionName: 'saveScheme' },
  event: { collectionName: 'events', saveFunctionName: 'saveEvent' },
  contractor: { collectionName: 'contractors', saveFunctionName: 'saveContractor' },
  project: { collectionName: 'projects', saveFunctionName: 'saveProject' },
  site: { collectionName: 'sites', saveFunctionName: 'saveSite' },
  holiday: { collectionName: 'holidays', saveFunctionName: 'saveHoliday' },
  area: { collectionName: 'areas', saveFunctionName: 'saveArea' },
} as const;
export type RecordKind = keyof typeof RECORD_KINDS;
