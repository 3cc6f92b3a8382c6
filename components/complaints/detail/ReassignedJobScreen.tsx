import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { navigateBack } from '@/lib/ui/navigateBack';

/** Replaces a complaint that its former supervisor may no longer read. */
export function ReassignedJobScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('complaints.complaint')}>
      <ScrollContent>
        <MessageState
          icon="account-switch-outline"
          tone="neutral"
          title={t('complaintDetail.reassignedTitle')}
          message={t('complaintDetail.reassignedMessage')}
        >
          <Button variant="tonal" icon="arrow-left" label={t('common.previousScreen')} onPress={navigateBack} />
        </MessageState>
      </ScrollContent>
    </Screen>
  );
}
