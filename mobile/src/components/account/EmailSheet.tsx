import { profileRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT } from '../../constants/inputProps';
import { useAccount } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { FormSheet, FormTextField, showToast } from '../common';

export function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const form = useSchemaForm({
    schema: profileRoutes.changeEmail.body,
    defaultValues: { email: useAccount().user.email, password: '' },
    fieldByErrorCode: { wrong_password: 'password', email_in_use: 'email' },
    async onSubmit(body) {
      await sendMutation(profileRoutes.changeEmail, { body });
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('account.changeEmail')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <FormTextField control={form.control} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <FormTextField control={form.control} name="password" label={t('password.current')} {...CURRENT_PASSWORD_INPUT} />
    </FormSheet>
  );
}
