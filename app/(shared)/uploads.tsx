import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { EmptyState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { CorruptItemCard } from '@/components/uploads/CorruptItemCard';
import { UploadCard } from '@/components/uploads/UploadCard';
import type { CorruptItem } from '@/context/offline';
import { useServices } from '@/context/services';
import type { QueueItem } from '@/domain/queue/queueItem';
import { useCorruptItems, useUnsentItems } from '@/lib/queue/useQueue';
import { useAction } from '@/lib/ui/useAction';
import { layout } from '@/styles/layout';

export default function UploadsScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useUnsentItems();
  const corruptItems = useCorruptItems();
  const flush = useAction(useServices().queue.flush);

  const footer = items.some((item) => item.delivery.status === 'pending') && (
    <>
      <IconText icon="shield-check-outline" text={t('uploads.explanation')} />
      <Button
        icon="cloud-upload-outline"
        label={t('uploads.sendNow')}
        isLoading={flush.isRunning}
        onPress={flush.run}
      />
    </>
  );
  return (
    <Screen title={t('uploads.title')} footer={footer}>
      <FlatList<CorruptItem | QueueItem>
        data={[...corruptItems, ...items]}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) =>
          'operation' in item ? <UploadCard item={item} /> : <CorruptItemCard itemId={item.id} />
        }
        ListEmptyComponent={
          <EmptyState icon="cloud-check-outline" title={t('uploads.emptyTitle')} message={t('uploads.emptyMessage')} />
        }
        tabIndex={0}
        contentContainerStyle={layout.content}
      />
    </Screen>
  );
}
