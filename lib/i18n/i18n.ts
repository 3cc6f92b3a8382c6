// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Unsubscribe } from '@/context/device';
import type { Session } from '@/context/session';
import { DEFAULT_LANGUAGE } from '@/domain/language';
import { strings } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof strings.en };
  }
}

void i18next.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  resources: { en: { translation: strings.en }, hi: { translation: strings.hi } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only garble them.
  interpolation: { escapeValue: false },
});

export function syncLanguageWithSession({ store }: Session): Unsubscribe {
  void i18next.changeLanguage(store.getState().language);
  return store.subscribe(({ language }, previous) => {
    if (language !== previous.language) void i18next.changeLanguage(language);
  });
}
