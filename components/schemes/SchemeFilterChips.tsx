import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chips';
import { SCHEME_CATEGORIES, type Scheme } from '@/domain/schemes/scheme';
import type { SchemeFilters } from '@/domain/schemes/schemeFilters';

interface SchemeFilterChipsProps {
  schemes: Scheme[];
  filters: SchemeFilters;
  onChange: (filters: SchemeFilters) => void;
}

export function SchemeFilterChips({ schemes, filters, onChange }: SchemeFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const categories = SCHEME_CATEGORIES.filter((category) => schemes.some((scheme) => scheme.category === category));

  return (
    <ChipRow>
      <Chip
        label={t('schemes.eligibleForMe')}
        icon={filters.isEligibleOnly ? 'check' : 'account-check-outline'}
        isSelected={filters.isEligibleOnly}
        onPress={() => onChange({ ...filters, isEligibleOnly: !filters.isEligibleOnly })}
      />
      {categories.map((category) => {
        const isSelected = category === filters.category;
        return (
          <Chip
            key={category}
            label={t(`schemeCategories.${category}`)}
            icon={isSelected ? 'check' : undefined}
            isSelected={isSelected}
            onPress={() => onChange({ ...filters, category: isSelected ? null : category })}
          />
        );
      })}
    </ChipRow>
  );
}
