import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useServices } from '@/context/services';
import { officialIdSchema } from '@/domain/accounts/officialId';
import { getLoginFailure } from '@/lib/account/loginFailure';
import { navigateBack } from '@/lib/ui/navigateBack';
import { showToast } from '@/lib/ui/toast';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

const resetSchema = z.object({ officialId: officialIdSchema });

export function PasswordResetForm(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const { officialId = '' } = useLocalSearchParams<{ officialId?: string }>();
  const { control, formState, handleSubmit } = useValidatedForm(resetSchema, { officialId });
  const [isSent, setIsSent] = useState(false);

  const sendLink = handleSubmit(async (values) => {
    const failure = await session.sendPasswordReset(values.officialId).catch(getLoginFailure);
    // An unknown ID gets the same answer as a known one, so this screen reveals no account.
    if (!failure || failure === 'wrongCredentials') setIsSent(true);
    else showToast('error', t(`login.failures.${failure}`));
  });

  if (isSent) {
    return (
      <Screen
        title={t('passwordReset.title')}
        footer={<Button label={t('passwordReset.backToLogin')} onPress={navigateBack} />}
      >
        <ScrollContent>
          <MessageState
            icon="email-check-outline"
            title={t('passwordReset.sentTitle')}
            message={t('passwordReset.sentMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('passwordReset.title')}
      footer={
        <Button
          icon="email-outline"
          label={t('passwordReset.send')}
          isLoading={formState.isSubmitting}
          onPress={sendLink}
        />
      }
    >
      <ScrollContent>
        <Card>
          <ListRow icon="lock-reset" title={t('login.forgotPassword')} description={t('passwordReset.explanation')} />
        </Card>
        <FormTextField
          control={control}
          name="officialId"
          label={t('login.officialId')}

          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScrollContent>
    </Screen>
  );
}
