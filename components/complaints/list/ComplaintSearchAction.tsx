import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction } from '@/components/ui/AppBar';

export function ComplaintSearchAction(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppBarAction icon="magnify" label={t('inbox.searchTitle')} onPress={() => router.navigate('/complaint-search')} />
  );
}
