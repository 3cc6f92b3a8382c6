import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { Text } from '@/components/ui/Text';
import { useReadiness } from '@/lib/admin/useReadiness';
import { compareAreaNames } from '@/lib/areas/compareAreaNames';
import { useFormat } from '@/lib/i18n/useFormat';

import { NoGpsNotice } from './NoGpsNotice';
import { ReadinessCard } from './ReadinessCard';
import { RequirementsCard } from './RequirementsCard';

function openDistrict(districtId: string): void {
  // eslint-disable-next-line no-restricted-properties -- navigate would replace the state's screen, which has this path.
  router.push(`/admin/readiness?districtId=${districtId}`);
}

/** The state's districts, each leading to its unready GPs. */
export function DistrictReadinessList(): ReactElement {
  const { t } = useTranslation();
  const { language, formatAreaName } = useFormat();
  const districts = useReadiness('district', null);
  const sortedDistricts = districts.data
    ?.filter(({ gpCounts }) => gpCounts.total > 0)
    .sort((first, second) => compareAreaNames(first, second, language));

  return (
    <CachedList
      query={{ ...districts, data: sortedDistricts }}
      emptyState={<NoGpsNotice />}
      header={
        districts.data && (
          <>
            <RequirementsCard areas={districts.data} />
            <Text variant="title" role="heading">
              {t('adminReadiness.districts')}
            </Text>
          </>
        )
      }
      renderItem={(district) => (
        <ReadinessCard
          title={formatAreaName(district)}
          gpCounts={district.gpCounts}
          onPress={() => openDistrict(district.id)}
        />
      )}
    />
  );
}
