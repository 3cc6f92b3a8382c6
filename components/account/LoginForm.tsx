import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useServices } from '@/context/services';
import { getLoginFailure, type LoginFailure } from '@/lib/account/loginFailure';
import { saveLanguage } from '@/lib/account/profile';
import { logError } from '@/lib/logError';
import { requestNotificationPermission } from '@/lib/notifications/requestNotificationPermission';
import { useSessionState } from '@/lib/session/useIdentity';
import { playHaptic } from '@/lib/ui/haptics';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

const loginSchema = z.object({ officialId: z.string().trim().min(1), password: z.string().min(1) });

export function LoginForm(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { language, signOutReason } = useSessionState();
  const { control, formState, getValues, handleSubmit, setFocus } = useValidatedForm(loginSchema, {
    officialId: '',
    password: '',
  });
  const [failure, setFailure] = useState<LoginFailure | typeof signOutReason>(signOutReason);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const signIn = handleSubmit(async ({ officialId, password }) => {
    setFailure(null);
    try {
      await services.session.signInOfficial(officialId, password);
      // Notifications are written in the account's language, which a choice on Welcome has not changed.
      saveLanguage(services, language).catch(logError);
      requestNotificationPermission(services).catch(logError);
    } catch (error) {
      playHaptic('error');
      setFailure(getLoginFailure(error));
    }
  });

  const canRetry = failure === 'timeout' || failure === 'unreachable';
  const footer = (
    <>
      {failure && <Notice tone="danger" icon="alert-circle-outline" title={t(`login.failures.${failure}`)} />}
      <Button
        icon={canRetry ? 'refresh' : 'login'}
        label={canRetry ? t('common.retry') : t('login.signIn')}
        isLoading={formState.isSubmitting}
        onPress={signIn}
      />
    </>
  );

  return (
    <Screen title={t('login.title')} footer={footer}>
      <ScrollContent>
        <Card>
          <ListRow icon="badge-account-outline" title={t('login.heading')} description={t('login.explanation')} />
        </Card>
        <FormTextField
          control={control}
          name="officialId"
          label={t('login.officialId')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('login.password')}
          secureTextEntry={!isPasswordVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={() => signIn()}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordVisible ? t('login.hidePassword') : t('login.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        <Button
          variant="text"
          label={t('login.forgotPassword')}
          onPress={() =>
            router.navigate({ pathname: '/reset-password', params: { officialId: getValues('officialId') } })
          }
        />
      </ScrollContent>
    </Screen>
  );
}
