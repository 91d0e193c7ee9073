import { authRoutes } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../src/api/sendRequest';
import { AppText, Button, FormFooter, FormTextField, Notice, ScreenLayout } from '../../src/components/common';
import { CODE_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from '../../src/constants/inputProps';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';

function NewPasswordForm({ email, onRestart }: { email: string; onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const { adapters, session } = useServices();
  const form = useSchemaForm({
    schema: authRoutes.resetPassword.body,
    defaultValues: { email, code: '', newPassword: '' },
    fieldByErrorCode: { invalid_reset_code: 'code' },
    onSubmit: (body) =>
      sendRequest(adapters.httpClient, authRoutes.resetPassword, { body }).then(({ token }) => session.signIn(token)),
  });

  return (
    <ScreenLayout
      title={t('password.resetTitle')}
      footer={<FormFooter form={form} submitLabel={t('password.saveAndSignIn')} />}
    >
      <Notice icon="mail-outline" text={t('password.codeSent', { email })} />
      <FormTextField control={form.control} name="code" label={t('password.code')} {...CODE_INPUT} />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        hint={t('auth.passwordHint')}
        {...NEW_PASSWORD_INPUT}
      />
      <Button variant="link" label={t('password.sendAgain')} onPress={onRestart} />
    </ScreenLayout>
  );
}

export default function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { httpClient } = useServices().adapters;
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: authRoutes.requestPasswordReset.body,
    defaultValues: { email },
    onSubmit: (body) =>
      sendRequest(httpClient, authRoutes.requestPasswordReset, { body }).then(() => setRecipient(body.email)),
  });
  if (recipient) return <NewPasswordForm email={recipient} onRestart={() => setRecipient(null)} />;

  return (
    <ScreenLayout
      title={t('password.resetTitle')}
      footer={<FormFooter form={form} submitLabel={t('password.sendCode')} />}
    >
      <AppText>{t('password.resetText')}</AppText>
      <FormTextField control={form.control} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
    </ScreenLayout>
  );
}
