import type { User } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PIN_INPUT } from '../../constants/inputProps';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { pinSchema } from '../../lib/pin/pinHash';
import { Button, FormFooter, FormTextField, ModalSheet } from '../common';
import { NewPinSheet } from './NewPinSheet';

/** Asks for `user`'s PIN, and calls `onVerified` after the right one or after a reset with the password. */
export function PinSheet({
  user,
  onVerified,
  onClose,
}: {
  user: User;
  onVerified: () => Promise<unknown>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { pins } = useServices();
  const [isResetting, setIsResetting] = useState(false);
  const completeVerification = (): Promise<void> => onVerified().then(onClose);
  const form = useSchemaForm({
    schema: z.object({ pin: pinSchema }),
    defaultValues: { pin: '' },
    fieldByErrorCode: { wrong_pin: 'pin', pin_locked: 'pin' },
    onSubmit: ({ pin }) => pins.verifyPin(user.id, pin).then(completeVerification),
  });
  if (isResetting) return <NewPinSheet user={user} needsPassword onSaved={completeVerification} onClose={onClose} />;

  return (
    <ModalSheet
      title={t('pin.enterTitle', { name: user.firstName })}
      onClose={onClose}
      footer={<FormFooter form={{ ...form, hasInvalidFields: false }} submitLabel={t('pin.unlock')} />}
    >
      <FormTextField
        control={form.control}
        name="pin"
        label={t('pin.label')}
        autoFocus
        {...PIN_INPUT}
        onSubmitEditing={() => form.submission.run()}
      />
      <Button variant="link" label={t('pin.forgot')} onPress={() => setIsResetting(true)} />
    </ModalSheet>
  );
}
