import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { saveProjectSchema } from '@/domain/admin/requests';
import { PROJECT_STATUSES, type Project } from '@/domain/contractors/contractor';
import { useRouteArea } from '@/lib/admin/useRouteArea';
import { useNewRecord } from '@/lib/admin/useNewRecord';
import { useArea } from '@/lib/areas/useAreas';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

import { FormAreaField } from '../form/FormAreaField';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormContractorField } from '../form/FormContractorField';
import { FormDateField } from '../form/FormDateField';
import { EMPTY_TEXT, FormLocalizedField } from '../form/FormLocalizedField';
import { FormNumberField } from '../form/FormNumberField';
import { RecordFormScreen } from '../form/RecordFormScreen';

export function ProjectForm({ project }: { project?: Project }): ReactElement {
  const { t } = useTranslation();
  const newRecord = useNewRecord();
  const { gpId } = useRouteArea();
  const form = useValidatedForm(
    saveProjectSchema,
    project ?? { ...newRecord, gpId, title: EMPTY_TEXT, status: 'notStarted', progressPct: 0 },
  );
  const { control } = form;
  const gp = useArea(useWatch({ control, name: 'gpId' })).data;

  function setImpliedProgress(status: Project['status']): void {
    if (status === 'notStarted') form.setValue('progressPct', 0, { shouldValidate: true });
    if (status === 'completed') form.setValue('progressPct', 100, { shouldValidate: true });
  }

  return (
    <RecordFormScreen kind="project" record={project} form={form}>
      <Card>
        <FormLocalizedField control={control} name="title" label={t('adminFields.title')} />
        <FormAreaField control={control} name="gpId" type="gp" label={t('areaTypes.gp')} />
        <FormContractorField
          control={control}
          name="contractorId"
          districtId={gp?.districtId ?? null}
          label={t('adminFields.contractorId')}
          hint={gp ? undefined : t('adminRecords.project.chooseGpFirst')}
        />
      </Card>
      <Card>
        <FormChoiceField
          control={control}
          name="status"
          label={t('adminFields.status')}
          options={PROJECT_STATUSES.map((value) => ({ value, label: t(`projectStatuses.${value}`) }))}
          onChange={setImpliedProgress}
        />
        <FormNumberField
          control={control}
          name="progressPct"
          label={t('adminFields.progressPct')}
          inputMode="numeric"
        />
        <FormDateField control={control} name="startDate" label={t('adminFields.startDate')} canSelectFuture />
        <FormDateField control={control} name="dueDate" label={t('adminFields.dueDate')} canSelectFuture />
      </Card>
    </RecordFormScreen>
  );
}
