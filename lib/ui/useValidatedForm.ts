import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { core, ZodType } from 'zod';

/** A form that is checked by a zod schema, with messages in the user's language. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues });
}

function describeIssue(issue: core.$ZodRawIssue): string {
  // A refinement names its own translation key as `params.messageKey`.
  if (issue.code === 'custom' && issue.params?.messageKey) return t(issue.params.messageKey);
  if (issue.code === 'invalid_value') return t('validation.choiceRequired');
  if (issue.input === '' || issue.input === null || issue.input === undefined) return t('validation.required');
  if (issue.code === 'too_small') {
    return t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
      limit: String(issue.minimum),
    });
  }
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', {
      limit: String(issue.maximum),
    });
  }
  return t('validation.invalid');
}
