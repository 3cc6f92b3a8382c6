import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { NoMatchState } from '@/components/ui/NoMatchState';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import type { Requirement, UnreadyGp } from '@/domain/admin/readiness';
import type { AreaName } from '@/domain/areas/area';
import { matchesSearch } from '@/domain/search';
import { useReadiness } from '@/lib/admin/useReadiness';
import { useFormat } from '@/lib/i18n/useFormat';

import { RequirementsCard } from './RequirementsCard';

function getFormPath(requirement: Requirement, gpId: string): string {
  return requirement === 'site'
    ? `/admin/sites/new?gpId=${gpId}`
    : `/admin/accounts/new?role=${requirement}&areaId=${gpId}`;
}

export function UnreadyGpList({ districtId }: { districtId: string }): ReactElement {
  const { t } = useTranslation();
  const blocks = useReadiness('block', districtId);
  const [searchText, setSearchText] = useState('');
  const gps = blocks.data?.flatMap((block) => block.unreadyGps.map((gp) => ({ ...gp, block })));
  const hasUnreadyGps = Boolean(gps?.length);
  const matches = gps?.filter(({ name, nameHi, code, block }) =>
    matchesSearch([name, nameHi, code, block.name, block.nameHi], searchText),
  );

  return (
    <CachedList
      query={{ ...blocks, data: matches }}
      renderItem={(gp) => <UnreadyGpCard gp={gp} block={gp.block} />}
      header={
        <>
          {blocks.data && <RequirementsCard areas={blocks.data} />}
          {hasUnreadyGps && (
            <>
              <Text variant="title" role="heading">
                {t('adminReadiness.unreadyGps')}
              </Text>
              <SearchField label={t('adminReadiness.searchLabel')} value={searchText} onChangeText={setSearchText} />
            </>
          )}
        </>
      }
      emptyState={
        hasUnreadyGps ? (
          <NoMatchState />
        ) : (
          <MessageState
            icon="check-decagram-outline"
            tone="success"
            title={t('adminReadiness.allReadyTitle')}
            message={t('adminReadiness.allReadyMessage')}
          />
        )
      }
    />
  );
}

function UnreadyGpCard({ gp, block }: { gp: UnreadyGp; block: AreaName }): ReactElement {
  const { t } = useTranslation();
  const { formatAreaLabel, formatAreaName } = useFormat();

  return (
    <Card>
      <ListRow
        icon="map-marker-alert-outline"
        tone="pending"
        title={formatAreaName(gp)}
        description={`${formatAreaLabel('block', block)} · ${t('location.code', { code: gp.code })}`}
      />
      <ButtonRow>
        {gp.missingRequirements.map((requirement) => (
          <Button
            key={requirement}
            variant="tonal"
            label={t(`adminReadiness.add.${requirement}`)}
            onPress={() => router.navigate(getFormPath(requirement, gp.id))}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
