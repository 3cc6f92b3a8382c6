import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaPickerSheet } from '@/components/areas/AreaPickerSheet';
import { Chip } from '@/components/ui/Chips';
import {
  AREA_TYPES,
  areaPathSchema,
  getAreaId,
  getChildAreaType,
  type AreaPath,
  type AreaType,
} from '@/domain/areas/area';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';
import { useIdentity } from '@/lib/session/useIdentity';

interface AreaChipsProps {
  value: AreaPath;
  onChange: (area: AreaPath) => void;
  lowestType?: AreaType;
}

function getParentPath({ districtId, blockId }: AreaPath, type: AreaType): AreaPath {
  return { districtId: type === 'district' ? null : districtId, blockId: type === 'gp' ? blockId : null, gpId: null };
}

/** Chips for a `ChipGroup` that narrow a list from the official's own area, one level at a time. */
export function AreaChips({ value, onChange, lowestType = 'gp' }: AreaChipsProps): ReactElement {
  const { t } = useTranslation();
  const scope = useIdentity().area;
  const [isPicking, setIsPicking] = useState(false);
  const selectedTypes = AREA_TYPES.filter((type) => value[`${type}Id`] !== scope[`${type}Id`]);
  const childType = getChildAreaType(value);

  return (
    <>
      {selectedTypes.map((type) => (
        <SelectedAreaChip key={type} areaId={value[`${type}Id`]} onPress={() => onChange(getParentPath(value, type))} />
      ))}
      {value[`${lowestType}Id`] === null && (
        <Chip
          icon="chevron-down"
          label={t(`areaTypes.${childType}`)}
          isSelected={false}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <AreaPickerSheet
          title={t(`location.choose.${childType}`)}
          parentId={getAreaId(value)}
          onSelect={(area) => {
            setIsPicking(false);
            onChange(areaPathSchema.parse(area));
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function SelectedAreaChip({ areaId, onPress }: { areaId: string | null; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const areaLabel = useAreaLabel(areaId);
  return <Chip icon="close" label={areaLabel ?? t('common.loading')} isSelected onPress={onPress} />;
}
