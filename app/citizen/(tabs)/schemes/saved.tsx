import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SchemeList } from '@/components/schemes/SchemeList';
import { EmptyState } from '@/components/ui/MessageState';
import { useSavedSchemes } from '@/lib/schemes/useSavedSchemes';

export default function SavedSchemesScreen(): ReactElement {
  const { t } = useTranslation();
  const schemes = useSavedSchemes();

  return (
    <SchemeList
      query={schemes}
      emptyState={<EmptyState icon="star" title={t('schemes.noSavedTitle')} message={t('schemes.noSavedMessage')} />}
    />
  );
}
