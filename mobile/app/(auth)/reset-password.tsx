import { authRoutes } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../src/api/sendRequest';
import { AppText, Button, FormFooter, FormTextField, Notice, ScreenLayout } from '../../src/components/common';
import { CODE_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from '../../src/constants/inputProps';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';
import { describePhone } from '../../src/lib/account/describePhone';
import { getRefusalCode } from '../../src/utils/errorText';

interface CodeRequest {
  email: string;
  /** Where the user's code comes from. */
  state: 'codeSent' | 'codeSentEarlier' | 'codeAtHand';
}

function NewPasswordForm({ email, state, onRestart }: CodeRequest & { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const form = useSchemaForm({
    schema: authRoutes.resetPassword.body,
    defaultValues: { email, code: '', newPassword: '' },
    fieldByErrorCode: { invalid_reset_code: 'code' },
    async onSubmit(fields) {
      const body = { ...fields, phone: await describePhone(services) };
      const { token } = await sendRequest(services.adapters.httpClient, authRoutes.resetPassword, { body });
      await services.session.signIn(token);
    },
  });

  return (
    <ScreenLayout
      title={t('password.resetTitle')}
      footer={<FormFooter form={form} submitLabel={t('password.saveAndSignIn')} />}
    >
      <Notice icon="mail-outline" text={t(`password.${state}`, { email })} />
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
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const form = useSchemaForm({
    schema: authRoutes.requestPasswordReset.body,
    defaultValues: { email },
    async onSubmit(body) {
      try {
        await sendRequest(httpClient, authRoutes.requestPasswordReset, { body });
        setRequest({ ...body, state: 'codeSent' });
      } catch (error) {
        if (getRefusalCode(error) !== 'rate_limited') throw error;
        setRequest({ ...body, state: 'codeSentEarlier' });
      }
    },
  });
  const enterCode = form.handleSubmit((body) => setRequest({ ...body, state: 'codeAtHand' }));
  if (request) return <NewPasswordForm {...request} onRestart={() => setRequest(null)} />;

  return (
    <ScreenLayout
      title={t('password.resetTitle')}
      footer={<FormFooter form={form} submitLabel={t('password.sendCode')} />}
    >
      <AppText>{t('password.resetText')}</AppText>
      <FormTextField control={form.control} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <Button variant="link" label={t('password.haveCode')} onPress={() => void enterCode()} />
    </ScreenLayout>
  );
}
