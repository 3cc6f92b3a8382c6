import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ComplaintSummary } from '@/domain/complaints/support';
import { useNearbyComplaints } from '@/lib/complaints/sharedComplaints';
import type { ComplaintDraft } from '@/lib/complaints/useComplaintDraft';
import { useFormat } from '@/lib/i18n/useFormat';
import { useEnqueue } from '@/lib/queue/useQueue';
import { navigateBack } from '@/lib/ui/navigateBack';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';

interface NearbyComplaintCardProps {
  draft: ComplaintDraft;
  /** Receives the card's vertical offset in the form, when it first shows a complaint. */
  onShow: (offsetDp: number) => void;
}

/** Offers to join a neighbour's open complaint of the draft's type. Without one, or without signal, it shows nothing. */
export function NearbyComplaintCard({ draft, onShow }: NearbyComplaintCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const enqueue = useEnqueue();
  const summary = useNearbyComplaints(draft.values.position).find(({ type }) => type === draft.values.type);

  const support = useAction(async (display: ComplaintSummary) => {
    await enqueue({ name: 'supportComplaint', payload: { complaintId: display.id }, display });
    await draft.discard();
    navigateBack();
    showToast('success', t('support.joined'));
  });

  // `onLayout` also fires whenever the content above the card changes its height.
  const shownComplaintId = useRef<string | undefined>(undefined);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (shownComplaintId.current === summary?.id) return;
    shownComplaintId.current = summary?.id;
    onShow(nativeEvent.layout.y);
  }

  if (!summary) return null;
  const description = t('support.nearbyCaption', {
    age: formatAge(summary.createdAt),
  });
  return (
    <View onLayout={handleLayout}>
      <Card>
        <ListRow icon="home-group" title={t('support.nearbyTitle')} description={description} />
        <Button
          variant="tonal"
          icon="hand-back-right-outline"
          label={t('support.join')}
          onPress={() => support.run(summary)}
        />
        <Text variant="caption">{t('support.joinHint')}</Text>
      </Card>
    </View>
  );
}
