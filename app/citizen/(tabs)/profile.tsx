import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpCard } from '@/components/account/HelpCard';
import { SettingsCard } from '@/components/account/SettingsCard';
import { TabScreen } from '@/components/navigation/TabScreen';
import { ScorecardLink } from '@/components/oversight/scorecard/ScorecardLink';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/Screen';
import { countAnswers, QUESTION_COUNT } from '@/domain/schemes/eligibility';
import { useProfile } from '@/lib/account/useProfile';
import { useFormat } from '@/lib/i18n/useFormat';
import { useCitizenLocation } from '@/lib/session/useIdentity';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatAreaLabel } = useFormat();
  const { district, block, gp } = useCitizenLocation();
  const { eligibility } = useProfile();

  return (
    <TabScreen title={t('tabs.profile')}>
      <ScrollContent>
        <Card>
          <ListRow
            icon="map-marker-outline"
            title={formatAreaLabel('gp', gp)}
            description={`${formatAreaLabel('block', block)}, ${formatAreaLabel('district', district)}`}
            onPress={() => router.navigate('/location')}
          />
          <ListRow
            icon="home-account"
            title={t('eligibility.title')}
            description={t('eligibility.answeredCount', { count: countAnswers(eligibility), total: QUESTION_COUNT })}
            onPress={() => router.navigate('/citizen/eligibility')}
          />
          <ScorecardLink />
        </Card>
        <SettingsCard />
        <HelpCard />
        <Button
          variant="outlined"
          icon="badge-account-outline"
          label={t('login.title')}
          onPress={() => router.navigate('/login')}
        />
      </ScrollContent>
    </TabScreen>
  );
}
