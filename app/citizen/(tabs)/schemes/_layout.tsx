import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/TabScreen';
import { TopTabs } from '@/components/navigation/TopTabs';
import { AppBarAction } from '@/components/ui/AppBar';
import { useSavedSchemes } from '@/lib/schemes/useSavedSchemes';

export default function SchemesLayout(): ReactElement {
  const { t } = useTranslation();
  const savedCount = useSavedSchemes().data?.length;

  return (
    <TabScreen
      title={t('tabs.schemes')}
      actions={
        <AppBarAction
          icon="magnify"
          label={t('schemes.searchTitle')}
          onPress={() => router.navigate('/citizen/scheme-search')}
        />
      }
    >
      <TopTabs
        tabs={[
          { name: 'all', title: t('common.all') },
          { name: 'saved', title: savedCount ? `${t('schemes.saved')} (${savedCount})` : t('schemes.saved') },
        ]}
      />
    </TabScreen>
  );
}
