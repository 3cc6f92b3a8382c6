import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceField } from '@/components/admin/form/FormChoiceField';
import { FormContractorField } from '@/components/admin/form/FormContractorField';
import { AreaField } from '@/components/areas/AreaField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getManageableRoles } from '@/domain/accounts/permissions';
import { ADMIN_ROLES, AREA_TYPE_BY_ROLE, type OfficialRole } from '@/domain/accounts/roles';
import type { Area } from '@/domain/areas/area';
import type { AccountForm } from '@/lib/accounts/useAccountForm';
import { useArea } from '@/lib/areas/useAreas';
import { useOfficial } from '@/lib/session/useIdentity';

/** The fields of a new or existing account. A choice clears the fields that no longer suit it. */
export function AccountFields({ form: { control } }: { form: AccountForm }): ReactElement {
  const { t } = useTranslation();
  const roles = getManageableRoles(useOfficial());
  const role = useWatch({ control, name: 'role' });
  const { field: areaField, fieldState: areaState } = useController({ control, name: 'areaId' });
  const { field: adminField } = useController({ control, name: 'isAdmin' });
  const { field: contractorField } = useController({ control, name: 'contractorId' });
  const areaType = AREA_TYPE_BY_ROLE[role];
  const districtId = useArea(areaField.value ?? null).data?.districtId ?? null;

  function handleRoleChange(nextRole: OfficialRole): void {
    if (AREA_TYPE_BY_ROLE[nextRole] !== areaType) areaField.onChange(null);
    if (!ADMIN_ROLES.includes(nextRole)) adminField.onChange(false);
    contractorField.onChange(null);
  }

  function handleAreaChange(area: Area): void {
    if (area.districtId !== districtId) contractorField.onChange(null);
    areaField.onChange(area.id);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('accounts.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChoiceField
        control={control}
        name="role"
        label={t('accounts.form.role')}
        hint={t(`accounts.duties.${role}`)}
        options={roles.map((value) => ({ value, label: t(`accounts.roles.${value}`) }))}
        onChange={handleRoleChange}
      />
      {areaType && (
        <AreaField
          type={areaType}
          label={t(`areaTypes.${areaType}`)}
          value={areaField.value ?? null}
          error={areaState.error?.message}
          onChange={handleAreaChange}
        />
      )}
      {role === 'supervisor' && (
        <FormContractorField
          control={control}
          name="contractorId"
          label={t('accounts.form.contractor')}
          districtId={districtId}
        />
      )}
      {Boolean(contractorField.value) && (
        <Button
          variant="text"
          icon="close"
          label={t('accounts.form.removeContractor')}
          onPress={() => contractorField.onChange(null)}
        />
      )}
      {ADMIN_ROLES.includes(role) && (
        <SwitchRow
          title={t('accounts.admin')}
          description={t('accounts.form.adminHint')}
          value={adminField.value}
          onChange={adminField.onChange}
        />
      )}
    </>
  );
}
