import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useFormat } from '@/lib/i18n/useFormat';

import { ComplaintActions } from '../actions/ComplaintActions';

/** The footer of a complaint on which the user can act. */
export function ComplaintFooter({ complaint }: { complaint: ComplaintView }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  if (complaint.submissionStatus === 'failed') {
    return (
      <Button icon="alert-circle-outline" label={t('uploads.seeReason')} onPress={() => router.replace('/uploads')} />
    );
  }
  return (
    <>
      {complaint.autoCloseAt !== null && (
        <View>
          <Text variant="label">{t('complaintDetail.isItFixed')}</Text>
          <Text variant="caption">{t('complaintDetail.autoClose', { date: formatDate(complaint.autoCloseAt) })}</Text>
        </View>
      )}
      <ComplaintActions complaint={complaint} />
    </>
  );
}
