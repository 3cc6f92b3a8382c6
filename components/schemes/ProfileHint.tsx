import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export function ProfileHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon="account-edit-outline"
      title={t('schemes.hintTitle')}
      message={t('schemes.hintMessage')}
      onPress={() => router.navigate('/citizen/eligibility')}
    />
  );
}
