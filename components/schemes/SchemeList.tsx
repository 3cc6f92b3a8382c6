import type { ReactElement } from 'react';

import { CachedList } from '@/components/data/CachedList';
import { assessEligibility } from '@/domain/schemes/assessEligibility';
import type { Scheme } from '@/domain/schemes/scheme';
import { useProfile } from '@/lib/account/useProfile';
import type { CachedListQuery } from '@/lib/cache/useCachedList';
import { useSavedSchemeIds } from '@/lib/schemes/useSavedSchemes';

import { SchemeCard } from './SchemeCard';

interface SchemeListProps {
  query: CachedListQuery<Scheme>;
  emptyState: ReactElement;
  header?: ReactElement | null;
  showsReasons?: boolean;
}

export function SchemeList({ showsReasons = false, ...list }: SchemeListProps): ReactElement {
  const { eligibility } = useProfile();
  const savedIds = useSavedSchemeIds();

  return (
    <CachedList
      {...list}
      renderItem={(scheme) => (
        <SchemeCard
          scheme={scheme}
          assessment={assessEligibility(scheme, eligibility)}
          isSaved={savedIds.has(scheme.id)}
          showsReason={showsReasons}
        />
      )}
    />
  );
}
