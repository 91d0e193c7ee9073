import { authRoutes } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../src/api/sendRequest';
import { LanguageButton } from '../../src/components/account/LanguageButton';
import { WelcomeBanner } from '../../src/components/auth/WelcomeBanner';
import { BadgeButton, Button, FormFooter, FormTextField, Notice, Row, ScreenLayout } from '../../src/components/common';
import { BackgroundRecordingSwitch } from '../../src/components/recording/BackgroundRecordingSwitch';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT } from '../../src/constants/inputProps';
import { COLOR } from '../../src/constants/theme';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';
import { useSessionState } from '../../src/hooks/useSessionState';
import { describePhone } from '../../src/lib/account/describePhone';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { adapters, session } = services;
  const { isExpired, isDeactivated } = useSessionState();
  const form = useSchemaForm({
    schema: authRoutes.login.body,
    defaultValues: { email: '', password: '' },
    async onSubmit(body) {
      const { token } = await sendRequest(adapters.httpClient, authRoutes.login, {
        body: { ...body, phone: await describePhone(services) },
      });
      await session.signIn(token);
    },
  });

  return (
    <ScreenLayout>
      <Row justify="space-between">
        <LanguageButton />
        <BadgeButton
          icon="help-circle-outline"
          color={COLOR.accent}
          label={t('help.title')}
          onPress={() => router.push('/help')}
        />
      </Row>
      <WelcomeBanner />
      {isExpired && <Notice tone="warning" text={t(isDeactivated ? 'auth.deactivated' : 'auth.sessionExpired')} />}
      <FormTextField control={form.control} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        {...CURRENT_PASSWORD_INPUT}
        returnKeyType="go"
        onSubmitEditing={() => form.submission.run()}
      />
      <FormFooter form={form} submitLabel={t('auth.signIn')} />
      <Button
        variant="link"
        label={t('password.forgot')}
        onPress={() => router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })}
      />
      <Button
        variant="secondary"
        icon="ticket-outline"
        label={t('auth.haveInvite')}
        onPress={() => router.push('/join')}
      />
      <Button variant="link" label={t('auth.createCompany')} onPress={() => router.push('/register')} />
      <BackgroundRecordingSwitch />
    </ScreenLayout>
  );
}
