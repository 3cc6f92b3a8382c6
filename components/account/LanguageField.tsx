import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useServices } from '@/context/services';
import { LANGUAGES, type Language } from '@/domain/language';
import { saveLanguage } from '@/lib/account/profile';
import { useSessionState } from '@/lib/session/useIdentity';
import { useAction } from '@/lib/ui/useAction';

/** Each language is named in itself, so that it can be found from the other one. */
const LANGUAGE_NAMES: Record<Language, string> = { hi: 'हिन्दी', en: 'English' };

function useLanguageChoice(): [Language, (language: Language) => void] {
  const services = useServices();
  const { run } = useAction((language: Language) => saveLanguage(services, language));
  return [useSessionState().language, run];
}

export function LanguageField(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useLanguageChoice();
  const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

  return (
    <Field label={t('account.language')}>
      <SegmentedControl label={t('account.language')} options={options} value={language} onChange={setLanguage} />
    </Field>
  );
}

export function LanguageToggle(): ReactElement {
  const [language, setLanguage] = useLanguageChoice();
  const otherLanguage = language === 'hi' ? 'en' : 'hi';
  return (
    <Button
      variant="outlined"
      icon="translate"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => setLanguage(otherLanguage)}
    />
  );
}
