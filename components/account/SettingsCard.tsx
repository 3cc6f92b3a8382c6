import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useProfile, useUpdateProfile } from '@/lib/account/useProfile';
import { useCorruptItems, useUnsentItems } from '@/lib/queue/useQueue';
import { useAction } from '@/lib/ui/useAction';

import { BlockedNotificationsNotice } from './BlockedNotificationsNotice';
import { LanguageField } from './LanguageField';

export function SettingsCard(): ReactElement {
  const { t } = useTranslation();
  const { pushEnabled } = useProfile();
  const updateProfile = useAction(useUpdateProfile());
  const unsentCount = useUnsentItems().length + useCorruptItems().length;

  return (
    <Card>
      <LanguageField />
      <SwitchRow
        icon={pushEnabled ? 'bell-outline' : 'bell-off-outline'}
        title={t('profile.notifications')}
        description={pushEnabled ? t('profile.notificationsOn') : t('profile.notificationsOff')}
        value={pushEnabled}
        onChange={(value) => updateProfile.run({ pushEnabled: value })}
      />
      {pushEnabled && <BlockedNotificationsNotice />}
      <ListRow
        icon="cloud-upload-outline"
        title={t('uploads.title')}
        description={unsentCount > 0 ? t('sync.waiting', { count: unsentCount }) : t('uploads.emptyTitle')}
        onPress={() => router.navigate('/uploads')}
      />
    </Card>
  );
}
