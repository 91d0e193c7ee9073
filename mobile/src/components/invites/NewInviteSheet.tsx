import { inviteRoutes, type Invite } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { FormSheet, FormTextField, SegmentedControl } from '../common';
import { AccessLevelField } from './AccessLevelField';
import { InviteCodeSheet } from './InviteCodeSheet';

export function NewInviteSheet({
  initialRole,
  onClose,
}: {
  initialRole: Invite['role'];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const [invite, setInvite] = useState<Invite | null>(null);
  const form = useSchemaForm({
    schema: inviteRoutes.create.body,
    defaultValues: { role: initialRole, accessLevel: 'full', inviteeName: '' },
    onSubmit: async (body) => setInvite(await sendMutation(inviteRoutes.create, { body })),
  });
  if (invite) return <InviteCodeSheet invite={invite} onClose={onClose} />;
  return (
    <FormSheet title={t('invites.new')} form={form} submitLabel={t('invites.create')} onClose={onClose}>
      <SegmentedControl
        options={[
          { value: 'driver', label: t('roles.driver') },
          { value: 'manager', label: t('roles.manager') },
        ]}
        value={form.watch('role')}
        onChange={(role) => form.setValue('role', role)}
      />
      {form.watch('role') === 'manager' && (
        <AccessLevelField value={form.watch('accessLevel')} onChange={(level) => form.setValue('accessLevel', level)} />
      )}
      <FormTextField
        control={form.control}
        name="inviteeName"
        label={t('invites.inviteeName')}
        hint={t('invites.explanation')}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
