import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageField } from '@/components/account/LanguageField';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/Screen';
import { useHomeAreaLabel } from '@/lib/areas/useHomeAreaLabel';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const areaLabel = useHomeAreaLabel();

  return (
    <TabScreen title={t('tabs.profile')}>
      <ScrollContent>
        <Card>
          <ListRow
            icon="map-marker-outline"
            title={t('areaTypes.gp')}
            description={areaLabel}
            onPress={() => router.push('/location')}
          />
          <LanguageField />
        </Card>
        <Button
          variant="outlined"
          icon="badge-account-outline"
          label={t('login.title')}
          onPress={() => router.push('/login')}
        />
      </ScrollContent>
    </TabScreen>
  );
}
