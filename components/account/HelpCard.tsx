import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/services';
import { callPhoneNumber } from '@/lib/ui/externalLinks';

export function HelpCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card title={t('profile.help')}>
      <HelplineRow />
      <ListRow
        icon="message-text-outline"
        title={t('feedback.title')}
        description={t('feedback.subtitle')}
        onPress={() => router.push('/feedback')}
      />
      <ListRow
        icon="shield-lock-outline"
        title={t('welcome.privacy')}
        description={t('privacy.subtitle')}
        onPress={() => router.push('/privacy')}
      />
    </Card>
  );
}

export function HelplineRow(): ReactElement {
  const { t } = useTranslation();
  const { helplineNumber } = useServices().config;

  return (
    <ListRow
      icon="phone-outline"
      title={t('welcome.helpline', { number: helplineNumber })}
      description={t('profile.tapToCall')}
      onPress={() => callPhoneNumber(helplineNumber)}
    />
  );
}
