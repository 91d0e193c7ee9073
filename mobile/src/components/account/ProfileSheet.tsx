import { canDrive, companyRoutes, identitySchema, profileRoutes, type User } from '@dutyline/core';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAccount } from '../../hooks/useAccount';
import { useConcurrentEdit } from '../../hooks/useConcurrentEdit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { IdentityFields } from '../auth/NewUserFields';
import { FormDateField, FormSheet, FormTextField } from '../common';

export function ProfileSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const { role, firstName, lastName, licenseNumber, licenseState } = user;
  const isOwnProfile = user.id === useAccount().user.id;
  const defaultValues = {
    firstName,
    lastName,
    licenseNumber: licenseNumber ?? undefined,
    licenseState: licenseState ?? undefined,
    phoneNumber: user.phoneNumber ?? '',
    licenseExpiresOn: user.licenseExpiresOn ?? null,
    medicalCardExpiresOn: user.medicalCardExpiresOn ?? null,
  };
  const saveEdit = useConcurrentEdit<z.infer<typeof identitySchema>>(defaultValues);
  const form = useSchemaForm({
    schema: identitySchema,
    defaultValues,
    fieldByErrorCode: { license_in_use: 'licenseNumber' },
    onSubmit: (fields) =>
      saveEdit(fields, (body) =>
        isOwnProfile
          ? sendMutation(profileRoutes.update, { body })
          : sendMutation(companyRoutes.correctIdentity, { params: user, body }),
      ).then(onClose),
  });
  return (
    <FormSheet title={t('settings.profile')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <FormProvider {...form}>
        <IdentityFields role={role} />
      </FormProvider>
      {canDrive(role) && (
        <>
          <FormDateField
            allowsFuture
            control={form.control}
            name="licenseExpiresOn"
            label={t('drivers.licenseExpires')}
          />
          <FormDateField
            allowsFuture
            control={form.control}
            name="medicalCardExpiresOn"
            label={t('drivers.medicalCardExpires')}
          />
          <FormTextField control={form.control} name="phoneNumber" label={t('drivers.phoneNumber')} inputMode="tel" />
        </>
      )}
    </FormSheet>
  );
}
