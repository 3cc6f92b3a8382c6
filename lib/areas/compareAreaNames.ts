import { getAreaName, type AreaName } from '@/domain/areas/area';
import type { Language } from '@/domain/language';

const COLLATORS: Record<Language, Intl.Collator> = { en: new Intl.Collator('en'), hi: new Intl.Collator('hi') };

export function compareAreaNames(first: AreaName, second: AreaName, language: Language): number {
  return COLLATORS[language].compare(getAreaName(first, language), getAreaName(second, language));
}
