import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { ScorecardLink } from '@/components/oversight/scorecard/ScorecardLink';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/MessageState';
import { Notice } from '@/components/ui/Notice';
import { useCitizenFeed } from '@/lib/complaints/useCitizenFeed';
import { useHasComplaintDraft } from '@/lib/complaints/useComplaintDraft';
import { useDuplicateRedirect } from '@/lib/complaints/useDuplicateRedirect';

import { SupportedComplaintCard } from '../shared/SupportedComplaintCard';
import { CitizenComplaintCard } from './CitizenComplaintCard';

/** The citizen's own and supported complaints, under a link to their draft or to the GP's scorecard. */
export function CitizenFeed({ onOpenDraft }: { onOpenDraft: () => void }): ReactElement {
  const { t } = useTranslation();
  const feed = useCitizenFeed();
  const hasDraft = useHasComplaintDraft();
  useDuplicateRedirect();

  const draftNotice = (
    <Notice
      tone="pending"
      icon="pencil-outline"
      title={t('filing.draftTitle')}
      message={t('filing.draftMessage')}
      onPress={onOpenDraft}
    />
  );
  return (
    <CachedList
      query={feed}
      header={
        hasDraft ? (
          draftNotice
        ) : (
          <Card>
            <ScorecardLink />
          </Card>
        )
      }
      renderItem={({ id, ownComplaint }) =>
        ownComplaint ? <CitizenComplaintCard complaint={ownComplaint} /> : <SupportedComplaintCard complaintId={id} />
      }
      emptyState={<EmptyState title={t('complaints.emptyTitle')} message={t('complaints.emptyMessage')} />}
      hasFloatingButton
    />
  );
}
