import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export function NoGpsNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon="map-plus"
      title={t('adminReadiness.noGpsTitle')}
      message={t('adminReadiness.noGpsMessage')}
      onPress={() => router.navigate('/admin/import')}
    />
  );
}
