import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function ScorecardLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="chart-box-outline"
      title={t('scorecard.title')}
      description={t('profile.scorecardHint')}
      onPress={() => router.navigate('/citizen/scorecard')}
    />
  );
}
