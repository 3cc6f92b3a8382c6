import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkTile } from '@/components/ui/LinkTile';
import { getAreaId, type AreaPath } from '@/domain/areas/area';
import { useOfficial } from '@/lib/session/useIdentity';
import { spacing } from '@/styles/tokens';

/** Leads to the screens for which the user's role has no tab. */
export function DashboardLinks({ area, month }: { area: AreaPath; month: string }): ReactElement | null {
  const { t } = useTranslation();
  const official = useOfficial();

  if (getAreaId(area) === getAreaId(official)) {
    if (official.role !== 'ceo' && !official.isAdmin) return null;
    return (
      <ButtonRow>
        {official.role === 'ceo' && (
          <Button
            variant="outlined"
            icon="tray-arrow-down"
            label={t('tabs.export')}
            onPress={() => router.navigate('/export')}
          />
        )}
        {official.isAdmin && (
          <Button
            variant="outlined"
            icon="shield-account-outline"
            label={t('admin.title')}
            onPress={() => router.navigate('/admin')}
          />
        )}
      </ButtonRow>
    );
  }

  if (area.districtId === null || area.blockId !== null) return null;
  const districtPath = `/districts/${area.districtId}`;
  return (
    <Card style={styles.card}>
      <LinkTile icon="map-marker-check-outline" label={t('tabs.attendance')} path={`${districtPath}/attendance`} />
      <LinkTile icon="account-hard-hat-outline" label={t('tabs.contractors')} path={`${districtPath}/contractors`} />
      <LinkTile icon="trophy-outline" label={t('tabs.rankings')} path={`${districtPath}/rankings?month=${month}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', paddingBottom: spacing.sm },
});
