import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import type { ContractorWithCounts } from '@/domain/contractors/projects';
import { layout } from '@/styles/layout';

import { PROJECT_APPEARANCES } from './appearance';
import { ContractorHeading } from './ContractorHeading';

const COUNT_CHIPS = [
  { name: 'unfinishedCount', appearance: PROJECT_APPEARANCES.inProgress },
  { name: 'haltedCount', appearance: PROJECT_APPEARANCES.halted },
  { name: 'overdueCount', appearance: PROJECT_APPEARANCES.overdue },
] as const;

export function DistrictContractorCard({ contractor }: { contractor: ContractorWithCounts }): ReactElement {
  const { t } = useTranslation();
  const chips = COUNT_CHIPS.filter(({ name }) => contractor[name] > 0);

  return (
    <Card onPress={() => router.navigate(`/contractors/${contractor.id}`)}>
      <ContractorHeading contractor={contractor} hasChevron />
      <View style={layout.wrappingRow}>
        {chips.map(({ name, appearance }) => (
          <StatusChip key={name} {...appearance} label={t(`contractors.${name}`, { count: contractor[name] })} />
        ))}
        {chips.length === 0 && <StatusChip {...PROJECT_APPEARANCES.completed} label={t('contractors.noUnfinished')} />}
      </View>
    </Card>
  );
}
