import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import type { CitizenLocation } from '@/context/session';
import { AREA_TYPES, type Area, type AreaType } from '@/domain/areas/area';
import { useFormat } from '@/lib/i18n/useFormat';

import { AreaPickerSheet } from './AreaPickerSheet';

interface LocationFieldsProps {
  value: Partial<CitizenLocation>;
  onChange: (value: Partial<CitizenLocation>) => void;
}

/** District, block and GP pickers. Each choice opens the next picker. */
export function LocationFields({ value, onChange }: LocationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName } = useFormat();
  const [openType, setOpenType] = useState<AreaType | null>(null);
  const parentIds = { district: null, block: value.district?.id, gp: value.block?.id };

  function selectArea(area: Area): void {
    if (area.type === 'district') {
      onChange({ district: area });
      setOpenType('block');
    } else if (area.type === 'block') {
      onChange({ district: value.district, block: area });
      setOpenType('gp');
    } else {
      onChange({ ...value, gp: area });
      setOpenType(null);
    }
  }

  return (
    <>
      {AREA_TYPES.map((type) => (
        <SelectField
          key={type}
          label={t(`areaTypes.${type}`)}
          valueLabel={value[type] ? formatAreaName(value[type]) : null}
          isDisabled={parentIds[type] === undefined}
          onPress={() => setOpenType(type)}
        />
      ))}
      {openType && (
        <AreaPickerSheet
          title={t(`location.choose.${openType}`)}
          parentId={parentIds[openType] ?? null}
          onSelect={selectArea}
          onClose={() => setOpenType(null)}
        />
      )}
    </>
  );
}
