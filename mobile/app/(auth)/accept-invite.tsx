import { authRoutes, newUserSchema, type Invite, type NewUser } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../src/api/sendRequest';
import {
  buildNewUserBody,
  EMPTY_NEW_USER,
  newDriverFormSchema,
  NewUserFields,
} from '../../src/components/auth/NewUserFields';
import { FormScreen } from '../../src/components/common';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';

export default function AcceptInviteScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { adapters, session } = services;
  const { code, companyName, role } = useLocalSearchParams<{
    code: string;
    companyName: string;
    role: Invite['role'];
  }>();
  const form = useSchemaForm<NewUser, NewUser>({
    schema: role === 'manager' ? newUserSchema : newDriverFormSchema,
    defaultValues: EMPTY_NEW_USER,
    fieldByErrorCode: { email_in_use: 'email', license_in_use: 'licenseNumber' },
    async onSubmit(user) {
      const { token } = await sendRequest(adapters.httpClient, authRoutes.acceptInvite, {
        body: { ...(await buildNewUserBody(services, user)), code },
      });
      await session.signIn(token);
    },
  });
  return (
    <FormScreen
      title={t('auth.joinCompany', { companyName })}
      subtitle={t(`roles.${role}`)}
      form={form}
      submitLabel={t('auth.createAccount')}
    >
      <FormProvider {...form}>
        <NewUserFields role={role} />
      </FormProvider>
    </FormScreen>
  );
}
