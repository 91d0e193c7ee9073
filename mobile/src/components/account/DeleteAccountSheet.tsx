import { canDrive, profileRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENT_PASSWORD_INPUT } from '../../constants/inputProps';
import { useAccount } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { deleteOwnAccount } from '../../lib/account/deleteOwnAccount';
import { AppText, FormSheet, FormTextField, Notice } from '../common';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { user } = useAccount();
  const form = useSchemaForm({
    schema: profileRoutes.delete.body,
    defaultValues: { password: '' },
    fieldByErrorCode: { wrong_password: 'password' },
    onSubmit: ({ password }) => deleteOwnAccount(services, user, password),
  });

  return (
    <FormSheet
      isDestructive
      title={t('account.delete')}
      form={form}
      submitLabel={t('account.confirmDelete')}
      onClose={onClose}
    >
      <AppText>{t('account.deleteText')}</AppText>
      <Notice
        icon="archive-outline"
        text={t(canDrive(user.role) ? 'account.keptDriverRecords' : 'account.keptManagerRecords')}
      />
      <FormTextField control={form.control} name="password" label={t('auth.password')} {...CURRENT_PASSWORD_INPUT} />
    </FormSheet>
  );
}
