import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { getAreaId, getChildAreaType, type Area, type AreaPath, type AreaType } from '@/domain/areas/area';
import { useArea } from '@/lib/areas/useAreas';
import { useFormat } from '@/lib/i18n/useFormat';
import { useIdentity } from '@/lib/session/useIdentity';

import { AreaPickerSheet } from './AreaPickerSheet';

interface AreaFieldProps extends FieldProps {
  type: AreaType;
  /** An area id. */
  value: string | null;
  onChange: (area: Area) => void;
  isDisabled?: boolean;
}

/** Picks an area of `type` by descending from the official's own area. At that area's own level there is no choice. */
export function AreaField({ type, value, onChange, isDisabled = false, ...field }: AreaFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName } = useFormat();
  const scope = useIdentity().area;
  const selectedArea = useArea(value).data;
  const [parent, setParent] = useState<AreaPath | null>(null);

  function selectArea(area: Area): void {
    if (area.type !== type) return setParent(area);
    setParent(null);
    onChange(area);
  }

  return (
    <>
      <SelectField
        {...field}
        valueLabel={selectedArea ? formatAreaName(selectedArea) : null}
        isDisabled={isDisabled || scope[`${type}Id`] !== null}
        onPress={() => setParent(scope)}
      />
      {parent && (
        <AreaPickerSheet
          title={t(`location.choose.${getChildAreaType(parent)}`)}
          parentId={getAreaId(parent)}
          onSelect={selectArea}
          onClose={() => setParent(null)}
        />
      )}
    </>
  );
}
