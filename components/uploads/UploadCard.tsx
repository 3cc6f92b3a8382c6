import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewablePhoto } from '@/components/media/ViewablePhoto';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services';
import type { QueueItem } from '@/domain/queue/queueItem';
import type { Refusal } from '@/domain/refusals';
import { describeRefusal } from '@/lib/api/describeError';
import { useFormat } from '@/lib/i18n/useFormat';
import { isLocalPhotoUrl } from '@/lib/media/localMedia';
import { useUploadProgress } from '@/lib/queue/useQueue';
import { useAction } from '@/lib/ui/useAction';
import { layout } from '@/styles/layout';

import { DeliveryChip } from './DeliveryChip';
import { describeOperation, OPERATION_ICONS } from './describeOperation';
import { DiscardButton } from './DiscardButton';

export function UploadCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const { operation, delivery } = item;
  const description = describeOperation(operation).filter(Boolean).join('\n');
  const photoUrls = Object.keys(item.media).filter(isLocalPhotoUrl);

  return (
    <Card>
      <ListRow
        icon={OPERATION_ICONS[operation.name]}
        title={t(`uploads.operations.${operation.name}`)}
        description={formatRecentTime(item.capturedAt)}
      />
      {description !== '' && <Text selectable>{description}</Text>}
      {photoUrls.length > 0 && (
        <View style={layout.wrappingRow}>
          {photoUrls.map((url, index) => (
            <ViewablePhoto
              key={url}
              url={url}
              galleryUrls={photoUrls}
              label={t('media.photoPosition', { position: index + 1, total: photoUrls.length })}
              style={styles.photo}
            />
          ))}
        </View>
      )}
      {delivery.status === 'failed' ? (
        <UploadFailure itemId={item.id} refusal={delivery.refusal} />
      ) : (
        <UploadProgress item={item} />
      )}
    </Card>
  );
}

function UploadProgress({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const liveFraction = useUploadProgress(item.id);
  const fileCount = Object.keys(item.media).length;
  const sentCount = Object.values(item.media).filter(Boolean).length;
  if (fileCount === 0) return <DeliveryChip status="pending" />;

  const label =
    liveFraction === null
      ? t('uploads.filesSent', { sentCount, fileCount })
      : t('uploads.sending', { percent: Math.round(liveFraction * 100) });
  return (
    <>
      <ProgressBar fraction={liveFraction ?? sentCount / fileCount} label={label} />
      <View style={layout.spreadRow}>
        <DeliveryChip status="pending" />
        <Text variant="caption">{label}</Text>
      </View>
    </>
  );
}

function UploadFailure({ itemId, refusal }: { itemId: string; refusal: Refusal }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useServices();
  const retry = useAction(() => queue.retry(itemId));

  return (
    <>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={t('uploads.failed')}
        message={describeRefusal(refusal)}
      />
      <ButtonRow>
        <DiscardButton itemId={itemId} />
        <Button label={t('common.retry')} onPress={retry.run} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 72 },
});
