import { profileRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENT_PASSWORD_INPUT, NEW_PASSWORD_INPUT } from '../../constants/inputProps';
import { useAccount } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { describePhone } from '../../lib/account/describePhone';
import { FormSheet, FormTextField, showToast } from '../common';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { user } = useAccount();
  const sendRequest = useRequestSender();
  const form = useSchemaForm({
    schema: profileRoutes.changePassword.body,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
    async onSubmit(body) {
      const { token } = await sendRequest(profileRoutes.changePassword, {
        body: { ...body, phone: await describePhone(services) },
      });
      await services.tokens.saveToken(user.id, token);
      await services.sync.pullNow();
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet title={t('password.change')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        {...CURRENT_PASSWORD_INPUT}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.changeHint')}
        {...NEW_PASSWORD_INPUT}
      />
    </FormSheet>
  );
}
