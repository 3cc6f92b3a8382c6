import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

import { HelplineRow } from './HelplineRow';

export function HelpCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card title={t('profile.help')}>
      <HelplineRow />
      <ListRow
        icon="message-text-outline"
        title={t('feedback.title')}
        description={t('feedback.subtitle')}
        onPress={() => router.navigate('/feedback')}
      />
      <ListRow
        icon="shield-lock-outline"
        title={t('welcome.privacy')}
        description={t('privacy.subtitle')}
        onPress={() => router.navigate('/privacy')}
      />
    </Card>
  );
}
