import {
  authRoutes,
  getFullName,
  inviteeSchema,
  joinLines,
  newUserSchema,
  type Invite,
  type NewUser,
} from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../src/api/sendRequest';
import {
  buildNewUserBody,
  CredentialFields,
  EMPTY_NEW_USER,
  newDriverFormSchema,
  NewUserFields,
} from '../../src/components/auth/NewUserFields';
import { BadgeButton, FormScreen, ListCard, ListRow } from '../../src/components/common';
import { COLOR } from '../../src/constants/theme';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';
import { describePhone } from '../../src/lib/account/describePhone';

export default function AcceptInviteScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { adapters, session } = services;
  const { code, companyName, role, ...otherParams } = useLocalSearchParams<{
    code: string;
    companyName: string;
    role: Invite['role'];
  }>();
  const invitee = inviteeSchema.safeParse(otherParams).data;
  const isComplete = Boolean(invitee?.email && invitee.licenseNumber && invitee.licenseState);
  const [isEditing, setIsEditing] = useState(!isComplete);
  const form = useSchemaForm<NewUser, NewUser>({
    schema: role === 'manager' ? newUserSchema : newDriverFormSchema,
    defaultValues: { ...EMPTY_NEW_USER, ...invitee },
    fieldByErrorCode: { email_in_use: 'email', license_in_use: 'licenseNumber' },
    async onSubmit(user) {
      const { token } = await sendRequest(adapters.httpClient, authRoutes.acceptInvite, {
        body: { ...(await buildNewUserBody(services, user)), code, phone: await describePhone(services) },
      });
      await session.signIn(token);
    },
  });
  const { errors } = form.formState;
  if (!isEditing && (errors.email || errors.licenseNumber)) setIsEditing(true);

  return (
    <FormScreen
      title={t('auth.joinCompany', { companyName })}
      subtitle={t(`roles.${role}`)}
      form={form}
      submitLabel={t('auth.createAccount')}
    >
      <FormProvider {...form}>
        {invitee && !isEditing ? (
          <>
            <ListCard>
              <ListRow
                title={getFullName(invitee)}
                detail={joinLines(
                  invitee.email ?? '',
                  `${t('drivers.license')} ${invitee.licenseState} ${invitee.licenseNumber}`,
                )}
                trailing={
                  <BadgeButton color={COLOR.accent} label={t('common.edit')} onPress={() => setIsEditing(true)} />
                }
              />
            </ListCard>
            <CredentialFields role={role} />
          </>
        ) : (
          <NewUserFields role={role} />
        )}
      </FormProvider>
    </FormScreen>
  );
}
