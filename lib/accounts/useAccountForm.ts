import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { AREA_TYPE_BY_ROLE } from '@/domain/accounts/roles';
import { createAccountSchema, type CreateAccountRequest, type OfficialUser } from '@/domain/accounts/user';
import { getAreaId } from '@/domain/areas/area';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

const accountFormSchema = createAccountSchema.refine(({ role, areaId }) => !AREA_TYPE_BY_ROLE[role] || areaId, {
  path: ['areaId'],
  params: { messageKey: 'validation.required' },
});

export type AccountForm = UseFormReturn<CreateAccountRequest, unknown, CreateAccountRequest>;

export function useAccountForm(initialValues: Required<CreateAccountRequest>): AccountForm {
  return useValidatedForm(accountFormSchema, initialValues);
}

/** The form follows the stored account, so that saving over a cached copy cannot undo another administrator's change. */
export function useStoredAccountForm(account: OfficialUser): AccountForm {
  const { officialId, name, role, isAdmin, contractorId } = account;
  const areaId = getAreaId(account);
  const form = useAccountForm({ officialId, name, role, areaId, isAdmin, contractorId });
  const { reset } = form;

  useEffect(() => {
    reset({ officialId, name, role, areaId, isAdmin, contractorId }, { keepDirtyValues: true });
  }, [reset, officialId, name, role, areaId, isAdmin, contractorId]);

  return form;
}
