import { authRoutes, type User } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sendRequest } from '../../api/sendRequest';
import { CURRENT_PASSWORD_INPUT, PIN_INPUT } from '../../constants/inputProps';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { describePhone } from '../../lib/account/describePhone';
import { pinSchema } from '../../lib/pin/pinHash';
import { FormSheet, FormTextField } from '../common';

interface NewPinSheetProps {
  user: User;
  /** Replacing a PIN takes the account password, which the server checks. */
  needsPassword: boolean;
  onSaved: () => unknown;
  onClose: () => void;
}

export function NewPinSheet({ user, needsPassword, onSaved, onClose }: NewPinSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { adapters, pins, tokens } = services;
  const form = useSchemaForm({
    schema: z.object({ pin: pinSchema, password: needsPassword ? authRoutes.login.body.shape.password : z.string() }),
    defaultValues: { pin: '', password: '' },
    fieldByErrorCode: { invalid_credentials: 'password' },
    async onSubmit({ pin, password }) {
      if (needsPassword) {
        const { token } = await sendRequest(adapters.httpClient, authRoutes.login, {
          body: { email: user.email, password, phone: await describePhone(services) },
        });
        await tokens.saveToken(user.id, token);
      }
      await pins.changePin(user.id, pin);
      await onSaved();
    },
  });

  return (
    <FormSheet title={t('pin.newTitle')} form={form} submitLabel={t('pin.save')} onClose={onClose}>
      {needsPassword && (
        <FormTextField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('pin.passwordHint')}
          {...CURRENT_PASSWORD_INPUT}
        />
      )}
      <FormTextField control={form.control} name="pin" label={t('pin.label')} hint={t('pin.hint')} {...PIN_INPUT} />
    </FormSheet>
  );
}
