import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ViewablePhoto } from '@/components/media/ViewablePhoto';
import { Text } from '@/components/ui/Text';
import type { Feedback } from '@/domain/feedback/feedback';
import { useFormat } from '@/lib/i18n/useFormat';

import { RecordCard } from '../list/RecordCard';

export function FeedbackCard({ feedback, areaLabel }: { feedback: Feedback; areaLabel?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { role, text, screenshotUrl, createdAt } = feedback;

  return (
    <RecordCard
      icon={role === 'citizen' ? 'account-outline' : 'badge-account-outline'}
      title={t(role === 'citizen' ? 'adminFeedback.citizen' : `roles.${role}`)}
      details={[formatDateTime(createdAt)]}
      areaLabel={areaLabel}
    >
      <Text selectable>{text}</Text>
      {screenshotUrl !== null && (
        <ViewablePhoto url={screenshotUrl} label={t('adminFeedback.screenshot')} style={styles.screenshot} />
      )}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  screenshot: { width: 96, height: 128 },
});
