import type { Language } from '@/domain/language';
import { useSessionState } from '@/lib/session/useIdentity';

import { createFormatter, type Formatter } from './formatter';

const formatters: Record<Language, Formatter> = { en: createFormatter('en'), hi: createFormatter('hi') };

export function useFormat(): Formatter {
  return formatters[useSessionState().language];
}
