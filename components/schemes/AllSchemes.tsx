import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState, MessageState } from '@/components/ui/MessageState';
import { countAnswers, QUESTION_COUNT } from '@/domain/schemes/eligibility';
import { filterSchemes, NO_SCHEME_FILTERS } from '@/domain/schemes/schemeFilters';
import { useProfile } from '@/lib/account/useProfile';
import { useSchemes } from '@/lib/schemes/useSchemes';

import { ProfileHint } from './ProfileHint';
import { SchemeFilterChips } from './SchemeFilterChips';
import { SchemeList } from './SchemeList';

export function AllSchemes(): ReactElement {
  const { t } = useTranslation();
  const query = useSchemes();
  const { eligibility } = useProfile();
  const [filters, setFilters] = useState(NO_SCHEME_FILTERS);
  const answerCount = countAnswers(eligibility);
  const needsAnswers = answerCount === 0 || (filters.isEligibleOnly && answerCount < QUESTION_COUNT);

  if (!query.data?.length) {
    const emptyState = (
      <EmptyState icon="hand-heart" title={t('schemes.emptyTitle')} message={t('schemes.emptyMessage')} />
    );
    return <SchemeList query={query} emptyState={emptyState} />;
  }

  return (
    <SchemeList
      query={{ ...query, data: filterSchemes(query.data, filters, eligibility) }}
      showsReasons={filters.isEligibleOnly}
      header={
        <>
          <SchemeFilterChips schemes={query.data} filters={filters} onChange={setFilters} />
          {needsAnswers && <ProfileHint />}
        </>
      }
      emptyState={
        <MessageState
          icon="filter-off-outline"
          tone="neutral"
          title={t('schemes.noResultTitle')}
          message={t('schemes.noResultMessage')}
        >
          <Button label={t('schemes.showAll')} onPress={() => setFilters(NO_SCHEME_FILTERS)} />
        </MessageState>
      }
    />
  );
}
