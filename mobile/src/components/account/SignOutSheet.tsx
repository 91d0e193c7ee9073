import { canDrive } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useDutyView } from '../../hooks/useDutyView';
import { useWaitingDates } from '../../hooks/useLogEdits';
import { useServices } from '../../hooks/useServices';
import { useQueueCounts } from '../../hooks/useSyncStatus';
import { ConfirmSheet, Notice } from '../common';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { user } = useAccount();
  const waitingDayCount = useWaitingDates().length;
  const { localCount, failedCount } = useQueueCounts();
  const { operatorId, operatorStatus, isOperatingHere } = useDutyView();
  const endsDriving = operatorId === user.id && operatorStatus === 'D' && isOperatingHere;
  const driverTextKey = endsDriving ? 'account.signOutDrivingText' : 'account.signOutDriverText';
  return (
    <ConfirmSheet
      title={t('account.signOutTitle')}
      text={t(canDrive(user.role) ? driverTextKey : 'account.signOutManagerText')}
      confirmLabel={t('account.signOut')}
      isDestructive
      onConfirm={() => session.signOut(user.id)}
      onClose={onClose}
    >
      {user.exemptFlag && <Notice text={t('exempt.title')} />}
      {waitingDayCount > 0 && (
        <Notice icon="create-outline" text={t('certification.uncertifiedCount', { count: waitingDayCount })} />
      )}
      {localCount > 0 && <Notice tone="warning" text={t('account.signOutUnsent', { count: localCount })} />}
      {failedCount > 0 && <Notice tone="warning" text={t('account.signOutFailed', { count: failedCount })} />}
    </ConfirmSheet>
  );
}
