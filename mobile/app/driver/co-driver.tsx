import { authRoutes } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../src/api/sendRequest';
import { AppText, FormScreen, FormTextField } from '../../src/components/common';
import { usePinRequirement } from '../../src/components/pin/usePinRequirement';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT } from '../../src/constants/inputProps';
import { useAccount } from '../../src/hooks/useAccount';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';
import { describePhone } from '../../src/lib/account/describePhone';

export default function CoDriverScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { adapters, session } = services;
  const account = useAccount();
  const form = useSchemaForm({
    schema: authRoutes.login.body,
    defaultValues: { email: '', password: '' },
    async onSubmit(body) {
      const { token } = await sendRequest(adapters.httpClient, authRoutes.login, {
        body: { ...body, phone: await describePhone(services) },
      });
      await session.signInCoDriver(token, account);
      router.dismissTo('/driver/home');
    },
  });
  // The present driver needs a PIN to return to their own records.
  const { run, sheet } = usePinRequirement(form.submission.run);

  return (
    <FormScreen
      title={t('team.add')}
      form={{ ...form, submission: { ...form.submission, run } }}
      submitLabel={t('auth.signIn')}
    >
      <AppText>{t('team.addText')}</AppText>
      <FormTextField control={form.control} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <FormTextField control={form.control} name="password" label={t('auth.password')} {...CURRENT_PASSWORD_INPUT} />
      {sheet}
    </FormScreen>
  );
}
