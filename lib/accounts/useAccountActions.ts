import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServices } from '@/context/services';
import type { CreateAccountRequest, OfficialUser, UpdateAccountRequest } from '@/domain/accounts/user';
import { useAdminCall } from '@/lib/admin/useAdminCall';

const linkResponseSchema = z.object({ resetLink: z.string() });

export interface PasswordLink extends Pick<OfficialUser, 'name' | 'officialId'> {
  resetLink: string;
}

interface AccountActions {
  createAccount(request: CreateAccountRequest): Promise<PasswordLink>;
  updateAccount(request: UpdateAccountRequest): Promise<unknown>;
  createPasswordLink(account: OfficialUser): Promise<PasswordLink>;
  sharePasswordLink(link: PasswordLink): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const { sharing } = useServices().device;
  const callFunction = useAdminCall();

  return {
    async createAccount(request) {
      return { ...request, ...linkResponseSchema.parse(await callFunction('createAccount', request)) };
    },
    updateAccount: (request) => callFunction('updateAccount', request),
    async createPasswordLink(account) {
      return { ...account, ...linkResponseSchema.parse(await callFunction('createPasswordLink', { uid: account.id })) };
    },
    sharePasswordLink: ({ name, officialId, resetLink }) =>
      sharing.shareText(t('accounts.link.message', { name, officialId, resetLink })),
  };
}
