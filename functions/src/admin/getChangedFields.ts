import { isDeepStrictEqual } from 'node:util';

type Fields = Record<string, unknown>;

/** Returns the fields of `record` that differ from `storedRecord`; all of them, `id` included, for a new record. */
export function getChangedFields(storedRecord: Fields | undefined, record: Fields): Fields {
  return Object.fromEntries(
    Object.entries(record).filter(([name, value]) => !isDeepStrictEqual(value, storedRecord?.[name])),
  );
}
