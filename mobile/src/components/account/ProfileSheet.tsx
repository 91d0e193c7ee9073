import { newUserSchema, profileRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAccount } from '../../hooks/useAccount';
import { useConcurrentEdit } from '../../hooks/useConcurrentEdit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { IdentityFields } from '../auth/NewUserFields';
import { FormSheet } from '../common';

const schema = newUserSchema.pick({ firstName: true, lastName: true, licenseNumber: true, licenseState: true });

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const { role, firstName, lastName, licenseNumber, licenseState } = useAccount().user;
  const defaultValues = {
    firstName,
    lastName,
    licenseNumber: licenseNumber ?? undefined,
    licenseState: licenseState ?? undefined,
  };
  const saveEdit = useConcurrentEdit<z.infer<typeof schema>>(defaultValues);
  const form = useSchemaForm({
    schema,
    defaultValues,
    fieldByErrorCode: { license_in_use: 'licenseNumber' },
    onSubmit: (fields) => saveEdit(fields, (body) => sendMutation(profileRoutes.update, { body })).then(onClose),
  });
  return (
    <FormSheet title={t('settings.profile')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <FormProvider {...form}>
        <IdentityFields role={role} />
      </FormProvider>
    </FormSheet>
  );
}
