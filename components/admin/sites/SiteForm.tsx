import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { latitudeSchema, longitudeSchema } from '@/domain/admin/requests';
import type { Coordinates } from '@/domain/position';
import { DEFAULT_SITE_RADIUS_M, saveSiteSchema, type Site } from '@/domain/sites/site';
import { useRouteArea } from '@/lib/admin/useRouteArea';
import { useNewRecord } from '@/lib/admin/useNewRecord';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

import { FormAreaField } from '../form/FormAreaField';
import { FormNumberField } from '../form/FormNumberField';
import { RecordFormScreen } from '../form/RecordFormScreen';
import { SitePositionButton } from './SitePositionButton';
import { SiteSectionsCard } from './SiteSectionsCard';

// Six decimals of a degree are about 0.1 m.
const DEGREE_DECIMAL_COUNT = 6;

const siteFormSchema = saveSiteSchema.extend({ lat: latitudeSchema, lng: longitudeSchema });

export function SiteForm({ site }: { site?: Site }): ReactElement {
  const { t } = useTranslation();
  const newRecord = useNewRecord();
  const { gpId } = useRouteArea();
  const form = useValidatedForm(
    siteFormSchema,
    site ?? { ...newRecord, gpId, name: '', radiusM: DEFAULT_SITE_RADIUS_M, sectionIds: null },
  );
  const { control } = form;

  function setCoordinates(coordinates: Coordinates): void {
    for (const name of ['lat', 'lng'] as const) {
      const degrees = Number(coordinates[name].toFixed(DEGREE_DECIMAL_COUNT));
      form.setValue(name, degrees, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <RecordFormScreen
      kind="site"
      record={site}
      form={form}
      onSaved={site ? undefined : () => router.replace(`/admin/sites/${newRecord.id}`)}
    >
      <Card>
        <FormTextField control={control} name="name" label={t('adminFields.name')} hint={t('adminSites.nameHint')} />
        <FormAreaField control={control} name="gpId" type="gp" label={t('areaTypes.gp')} />
      </Card>
      <Card>
        <SitePositionButton onFound={setCoordinates} />
        <FormNumberField control={control} name="lat" label={t('adminFields.lat')} inputMode="decimal" />
        <FormNumberField control={control} name="lng" label={t('adminFields.lng')} inputMode="decimal" />
        <FormNumberField
          control={control}
          name="radiusM"
          label={t('adminFields.radiusM')}
          hint={t('adminSites.radiusHint')}
          inputMode="numeric"
        />
      </Card>
      <Controller
        control={control}
        name="sectionIds"
        render={({ field, fieldState }) => (
          <SiteSectionsCard sectionIds={field.value ?? null} onChange={field.onChange} isInvalid={fieldState.invalid} />
        )}
      />
    </RecordFormScreen>
  );
}
