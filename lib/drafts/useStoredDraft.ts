import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ZodType } from 'zod';

import { useServices } from '@/context/services';
import { useIdentity } from '@/lib/session/useIdentity';

import { readStoredDraft } from './storedDraft';

/** The values of an unfinished draft, read again whenever the screen gains focus. `schema` must be a constant. */
export function useStoredDraft<T>(key: string, schema: ZodType<T>): T | undefined {
  const services = useServices();
  const recordKey = `${useIdentity().ownerId}/${key}`;
  const [values, setValues] = useState<T>();

  useFocusEffect(
    useCallback(() => setValues(readStoredDraft(services, recordKey, schema)?.values), [services, recordKey, schema]),
  );
  return values;
}
