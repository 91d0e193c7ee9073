import { companyRoutes, getFullName, isOffOrSleeper, type DutyStatus, type User } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useMutationSender } from '../../hooks/useServerQuery';
import { Button, ConfirmSheet, Notice } from '../common';

interface ActivationButtonProps {
  user: User;
  status?: DutyStatus;
  lastSyncText?: string;
}

/** Deactivates or reactivates `user` after a confirmation. Renders nothing where neither is possible. */
export function ActivationButton({ user, status, lastSyncText }: ActivationButtonProps): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const signedInUser = useAccount().user;
  const [action, setAction] = useState<'deactivate' | 'reactivate' | null>(null);
  if (user.id === signedInUser.id || user.role === 'owner' || user.isDeleted) return null;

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
          {action === 'deactivate' && status && !isOffOrSleeper(status) && (
            <Notice
              tone="warning"
              title={t(status === 'ON' ? 'drivers.deactivate.onDuty' : 'team.isDriving', { name: user.firstName })}
              text={t('drivers.deactivate.onDutyText')}
            />
          )}
          {action === 'deactivate' && lastSyncText !== undefined && (
            <Notice icon="sync-outline" title={lastSyncText} text={t('drivers.deactivate.syncText')} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
