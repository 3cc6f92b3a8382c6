import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AppBarProps } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/Field';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { describeRefusal, describeRequestError } from '@/lib/api/describeError';
import { getRefusal } from '@/lib/api/errors';
import { navigateBack } from '@/lib/ui/navigateBack';
import { useAction } from '@/lib/ui/useAction';
import { useBackHandler } from '@/lib/ui/useBackHandler';

const DUPLICATE_REASONS = ['officialIdTaken', 'alreadyExists'];

interface AdminFormScreenProps<Values extends FieldValues, Output> extends Omit<AppBarProps, 'onBack'> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Receives valid values and leaves the screen. If it rejects, the cause is shown and the input stays. */
  onSubmit: (values: Output) => Promise<void>;
  submitLabel?: string;
  /** The field under which the server's refusal of a duplicate is shown. */
  uniqueFieldName?: FieldPath<Values>;
  children: ReactNode;
}

/** A form with its button in the footer. Going back asks before it drops changes. */
export function AdminFormScreen<Values extends FieldValues, Output>(
  props: AdminFormScreenProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { form, onSubmit, submitLabel = t('common.save'), uniqueFieldName, children, ...appBar } = props;
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [isLeaving, setIsLeaving] = useState(false);
  const submit = useAction(() => form.handleSubmit(submitValues)(), describeRequestError);

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const refusal = getRefusal(error);
      if (!uniqueFieldName || !refusal || !DUPLICATE_REASONS.includes(refusal.reason)) throw error;
      form.setError(uniqueFieldName, { message: describeRefusal(refusal) }, { shouldFocus: true });
    }
  }

  function handleBack(): void {
    if (isSubmitting) return;
    if (isDirty) setIsLeaving(true);
    else navigateBack();
  }
  useBackHandler(handleBack, { isEnabled: isDirty || isSubmitting });

  return (
    <Screen
      {...appBar}
      onBack={handleBack}
      footer={
        <>
          {Object.keys(errors).length > 0 && <FieldError message={t('admin.form.hasErrors')} />}
          <Button label={submitLabel} isLoading={submit.isRunning} isDisabled={isSubmitting} onPress={submit.run} />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      {isLeaving && (
        <ConfirmSheet
          title={t('admin.form.leaveTitle')}
          message={t('admin.form.leaveMessage')}
          confirmLabel={t('common.discard')}
          isDestructive
          onConfirm={navigateBack}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Screen>
  );
}
