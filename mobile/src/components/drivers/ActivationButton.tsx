import { companyRoutes, getFullName, type User } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useMutationSender } from '../../hooks/useServerQuery';
import { Button, ConfirmSheet, Notice } from '../common';

/** Deactivates or reactivates `user` after a confirmation. Renders nothing for the owner or the signed-in user. */
export function ActivationButton({ user, lastSyncText }: { user: User; lastSyncText?: string }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const signedInUser = useAccount().user;
  const [action, setAction] = useState<'deactivate' | 'reactivate' | null>(null);
  if (user.id === signedInUser.id || user.role === 'owner') return null;

  const availableAction = user.active ? 'deactivate' : 'reactivate';
  return (
    <>
      <Button
        variant={user.active ? 'destructive' : 'secondary'}
        label={t(`drivers.${availableAction}.action`)}
        onPress={() => setAction(availableAction)}
      />
      {action && (
        <ConfirmSheet
          title={t(`drivers.${action}.title`, { name: getFullName(user) })}
          text={t(`drivers.${action}.text`)}
          confirmLabel={t(`drivers.${action}.action`)}
          isDestructive={action === 'deactivate'}
          onConfirm={() =>
            sendMutation(companyRoutes.updateUser, {
              params: { id: user.id },
              body: { active: action === 'reactivate' },
            })
          }
          onClose={() => setAction(null)}
        >
          {action === 'deactivate' && lastSyncText !== undefined && (
            <Notice icon="sync-outline" title={lastSyncText} text={t('drivers.deactivate.syncText')} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
