import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpCard } from '@/components/account/HelpCard';
import { SettingsCard } from '@/components/account/SettingsCard';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import { NO_VALUE } from '@/lib/i18n/formatFigures';
import { useOfficial } from '@/lib/session/useIdentity';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const official = useOfficial();
  const areaLabel = useHomeAreaLabel();

  return (
    <Screen title={t('account.title')}>
      <ScrollContent>
        <Card>
          <ListRow icon="account-outline" title={official.name} description={t(`roles.${official.role}`)} />
          <ListRow icon="badge-account-outline" title={official.officialId} description={t('login.officialId')} />
          <ListRow icon="map-marker-outline" title={areaLabel ?? NO_VALUE} description={t('account.area')} />
          {official.isAdmin && (
            <Button icon="shield-account" label={t('profile.openAdmin')} onPress={() => router.navigate('/admin')} />
          )}
        </Card>
        <SettingsCard />
        <HelpCard />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
