import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoMatchState } from '@/components/ui/NoMatchState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { searchSchemes } from '@/domain/schemes/schemeFilters';
import { useSchemes } from '@/lib/schemes/useSchemes';

import { SchemeList } from './SchemeList';

export function SchemeSearch(): ReactElement {
  const { t } = useTranslation();
  const query = useSchemes();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen title={t('schemes.searchTitle')}>
      <SchemeList
        query={{ ...query, data: query.data && searchSchemes(query.data, searchText) }}
        header={
          <SearchField autoFocus label={t('schemes.searchLabel')} value={searchText} onChangeText={setSearchText} />
        }
        emptyState={<NoMatchState />}
      />
    </Screen>
  );
}
