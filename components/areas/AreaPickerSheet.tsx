import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/data/PickerSheet';
import { joinDetails } from '@/components/ui/joinDetails';
import { MessageState } from '@/components/ui/MessageState';
import type { Area } from '@/domain/areas/area';
import { compareAreaNames } from '@/lib/areas/compareAreaNames';
import { useChildAreas } from '@/lib/areas/useAreas';
import { useFormat } from '@/lib/i18n/useFormat';

interface AreaPickerSheetProps {
  title: string;
  parentId: string | null;
  onSelect: (area: Area) => void;
  onClose: () => void;
}

export function AreaPickerSheet({ title, parentId, onSelect, onClose }: AreaPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatAreaName } = useFormat();

  const areas = useChildAreas(parentId);

  const sortedAreas = areas.data && [...areas.data].sort((first, second) => compareAreaNames(first, second, language));

  /** The name in the other script, and the directory code where two areas in the list share a name. */
  function describeArea(area: Area): string {
    const name = formatAreaName(area);
    const hasDuplicateName = areas.data?.some(
      (other) => other.id !== area.id && (other.name === area.name || formatAreaName(other) === name),
    );
    const otherName = name === area.name ? area.nameHi : area.name;
    return joinDetails([otherName, hasDuplicateName && t('location.code', { code: area.code })]);
  }

  return (
    <PickerSheet
      title={title}
      searchLabel={t('location.searchByName')}
      query={{ ...areas, data: sortedAreas }}
      getSearchTerms={(area) => [area.name, area.nameHi, area.code]}
      describeItem={(area) => ({ title: formatAreaName(area), description: describeArea(area) })}
      emptyState={
        <MessageState icon="map-outline" title={t('location.noAreasTitle')} message={t('location.noAreasMessage')} />
      }
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
