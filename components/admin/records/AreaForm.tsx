import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { saveAreaSchema } from '@/domain/admin/requests';
import { getChildAreaType, type Area } from '@/domain/areas/area';
import { useRouteArea } from '@/lib/admin/useRouteArea';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

import { FormNumberField } from '../form/FormNumberField';
import { RecordFormScreen } from '../form/RecordFormScreen';
import { RECORD_ICONS } from '../recordIcons';

const EMPTY_AREA = { code: '', name: '', centroidLat: null, centroidLng: null, isArchived: false };

/** A new area goes directly under the area that its list showed. */
export function AreaForm({ area }: { area?: Area }): ReactElement {
  const { t } = useTranslation();
  const { districtId = null, blockId = null } = useRouteArea();
  const { type, parentId } = area ?? {
    type: getChildAreaType({ districtId, blockId, gpId: null }),
    parentId: blockId ?? districtId,
  };
  const parentLabel = useAreaLabel(parentId);
  const form = useValidatedForm(saveAreaSchema, {
    ...(area ?? EMPTY_AREA),
    isNew: !area,
    type,
    parentId,
    nameHi: area?.nameHi ?? '',
  });
  const { control } = form;

  return (
    <RecordFormScreen kind="area" record={area} form={form} uniqueFieldName="code">
      <Card>
        <ListRow
          icon={RECORD_ICONS.area}
          title={t(`areaTypes.${type}`)}
          description={joinDetails([parentLabel, area && t('location.code', { code: area.code })])}
        />
        {!area && (
          <FormTextField
            control={control}
            name="code"
            label={t('adminFields.code')}
            hint={t('adminRecords.area.codeHint')}
            inputMode="numeric"
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t('adminRecords.area.englishName')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="nameHi"
          label={t('adminFields.nameHi')}
          hint={t('admin.form.optional')}
        />
      </Card>
      {type === 'gp' && (
        <Card title={t('adminRecords.area.centre')}>
          <Text variant="caption">{t('adminRecords.area.centreHint')}</Text>
          <FormNumberField control={control} name="centroidLat" label={t('adminFields.lat')} inputMode="decimal" />
          <FormNumberField control={control} name="centroidLng" label={t('adminFields.lng')} inputMode="decimal" />
        </Card>
      )}
    </RecordFormScreen>
  );
}
