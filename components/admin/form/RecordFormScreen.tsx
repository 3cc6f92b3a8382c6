import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RECORD_KINDS, type RecordKind } from '@/domain/admin/recordKind';
import { useAdminCall } from '@/lib/admin/useAdminCall';
import { describeRequestError } from '@/lib/api/describeError';
import { navigateBack } from '@/lib/ui/navigateBack';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';

import { AdminFormScreen } from './AdminFormScreen';
import { ArchivedNotice } from './ArchivedNotice';

interface RecordFormScreenProps<Values extends FieldValues, Request> {
  kind: RecordKind;
  /** Undefined for a new record. */
  record: { isArchived: boolean } | undefined;
  /** Its output is the request of the kind's save function. */
  form: UseFormReturn<Values, unknown, Request>;
  uniqueFieldName?: FieldPath<Values>;
  onSaved?: () => void;
  children: ReactNode;
}

/** The form of one record, which saves, archives and restores it. Archiving and restoring also save the input. */
export function RecordFormScreen<Values extends FieldValues, Request extends object>(
  props: RecordFormScreenProps<Values, Request>,
): ReactElement {
  const { kind, record, form, uniqueFieldName, onSaved = navigateBack, children } = props;
  const { t } = useTranslation();
  const callFunction = useAdminCall();
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveRecord(request: Request, successMessage: string): Promise<void> {
    await callFunction(RECORD_KINDS[kind].saveFunctionName, request);
    showToast('success', successMessage);
    onSaved();
  }

  const setArchived = useAction((isArchived: boolean) => {
    setIsConfirming(false);
    const successMessage = t(isArchived ? 'admin.form.archived' : 'admin.form.restored');
    return form.handleSubmit((request) => saveRecord({ ...request, isArchived }, successMessage))();
  }, describeRequestError);

  return (
    <AdminFormScreen
      title={t(`adminRecords.${kind}.${record ? 'edit' : 'new'}`)}
      form={form}
      uniqueFieldName={uniqueFieldName}
      onSubmit={(request) => saveRecord(request, t('admin.form.saved'))}
    >
      {record?.isArchived && <ArchivedNotice kind={kind} />}
      {children}
      {record && (
        <Button
          variant="outlined"
          icon={record.isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
          label={t(record.isArchived ? 'admin.form.restore' : 'admin.form.archive')}
          isLoading={setArchived.isRunning}
          onPress={() => (record.isArchived ? setArchived.run(false) : setIsConfirming(true))}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('admin.form.archiveTitle')}
          message={`${t(`adminRecords.${kind}.archiveEffect`)} ${t('admin.form.canRestore')}`}
          confirmLabel={t('admin.form.confirmArchive')}
          isDestructive
          onConfirm={() => setArchived.run(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </AdminFormScreen>
  );
}
