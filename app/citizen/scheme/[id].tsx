import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedView } from '@/components/data/CachedView';
import { createSpokenSchemeText } from '@/components/schemes/describeScheme';
import { SchemeDetail } from '@/components/schemes/SchemeDetail';
import { Screen } from '@/components/ui/Screen';
import { SpeakerAction } from '@/components/voice/SpeakerAction';
import { useFormat } from '@/lib/i18n/useFormat';
import { useScheme } from '@/lib/schemes/useSchemes';

export default function SchemeScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const query = useScheme(useLocalSearchParams<{ id: string }>().id);

  return (
    <Screen
      title={t('schemes.scheme')}
      actions={query.data && <SpeakerAction text={createSpokenSchemeText(query.data, language)} />}
    >
      <CachedView query={query}>{(scheme) => <SchemeDetail scheme={scheme} />}</CachedView>
    </Screen>
  );
}
