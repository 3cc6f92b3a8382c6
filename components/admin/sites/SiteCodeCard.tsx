import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { QueryFallback } from '@/components/data/QueryFallback';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { CardSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSiteCode } from '@/lib/admin/useSiteCode';
import { describeRequestError } from '@/lib/api/describeError';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

const QR_SIZE_DP = 200;
const CONTENT_HEIGHT_DP = 316;

export function SiteCodeCard({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const { qrPayload, rotateCode } = useSiteCode(siteId);
  const [isConfirming, setIsConfirming] = useState(false);

  const rotate = useAction(async () => {
    await rotateCode();
    setIsConfirming(false);
    showToast('success', t('adminSites.rotated'));
  }, describeRequestError);

  if (qrPayload.data === undefined) {
    return <QueryFallback query={qrPayload} skeleton={<CardSkeleton heightDp={CONTENT_HEIGHT_DP} />} />;
  }
  return (
    <Card>
      <View accessible role="img" aria-label={t('adminSites.qrCode')} style={layout.center}>
        <QRCode value={qrPayload.data} size={QR_SIZE_DP} quietZone={spacing.md} />
      </View>
      <Text variant="caption" align="center">
        {t('adminSites.qrHint')}
      </Text>
      <Button
        variant="outlined"
        icon="autorenew"
        label={t('adminSites.rotate')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('adminSites.rotateTitle')}
          message={t('adminSites.rotateMessage')}
          confirmLabel={t('adminSites.confirmRotate')}
          isDestructive
          isLoading={rotate.isRunning}
          onConfirm={rotate.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
