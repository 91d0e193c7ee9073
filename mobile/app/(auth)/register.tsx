import { authRoutes, TIMEZONES } from '@dutyline/core';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sendRequest } from '../../src/api/sendRequest';
import {
  buildNewUserBody,
  EMPTY_NEW_USER,
  newDriverFormSchema,
  NewUserFields,
} from '../../src/components/auth/NewUserFields';
import { AppText, FormScreen, SegmentedControl } from '../../src/components/common';
import { CompanyFields } from '../../src/components/company/CompanyFields';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';
import { describePhone } from '../../src/lib/account/describePhone';

const [managerSchema, ownerSchema] = authRoutes.register.body.shape.user.options;
const schema = authRoutes.register.body.extend({
  user: z.discriminatedUnion('role', [
    // A manager's form hides the licence, so what was typed there as an owner does not count.
    managerSchema.omit({ licenseNumber: true, licenseState: true }),
    ownerSchema.extend(newDriverFormSchema.shape),
  ]),
});

export default function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { adapters, session } = services;
  const form = useSchemaForm({
    schema,
    defaultValues: {
      company: {
        name: '',
        dotNumber: '',
        cycleRule: 'US70_8',
        timezone: TIMEZONES.find((timezone) => timezone === getCalendars()[0]?.timeZone),
      },
      user: { ...EMPTY_NEW_USER, role: 'manager' },
    },
    fieldByErrorCode: { email_in_use: 'user.email' },
    async onSubmit({ company, user }) {
      const body = { company, user: await buildNewUserBody(services, user), phone: await describePhone(services) };
      const { token } = await sendRequest(adapters.httpClient, authRoutes.register, { body });
      await session.setPreferences({ ownerMode: 'manage' });
      await session.signIn(token);
    },
  });
  const role = form.watch('user.role');

  return (
    <FormScreen title={t('auth.createCompany')} form={form} submitLabel={t('auth.submitCompany')}>
      <FormProvider {...form}>
        <SegmentedControl
          options={[
            { value: 'manager', label: t('roles.manager') },
            { value: 'owner', label: t('roles.owner') },
          ]}
          value={role}
          onChange={(value) => form.setValue('user.role', value)}
        />
        <AppText variant="detail">{t(`auth.roleDescriptions.${role}`)}</AppText>
        <CompanyFields namePrefix="company." />
        <AppText variant="heading" role="heading">
          {t('auth.aboutYou')}
        </AppText>
        <NewUserFields namePrefix="user." role={role} />
      </FormProvider>
    </FormScreen>
  );
}
