import { joinDetails, logEditRoutes, type EditRequest } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useMutationSender, useServerQuery } from '../../hooks/useServerQuery';
import { Button, ConfirmSheet, ListCard, ListRow, RequireAccess } from '../common';

function PendingRequestRow({ request }: { request: Omit<EditRequest, 'proposed'> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendMutation = useMutationSender();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { id, annotation, proposerName, proposedAt } = request;
  return (
    <ListRow title={annotation} detail={joinDetails(proposerName, formatter.formatDateTime(proposedAt))}>
      <RequireAccess route={logEditRoutes.withdraw}>
        <Button variant="secondary" label={t('editRequests.withdraw')} onPress={() => setIsWithdrawing(true)} />
      </RequireAccess>
      {isWithdrawing && (
        <ConfirmSheet
          title={t('editRequests.withdrawTitle')}
          text={annotation}
          confirmLabel={t('editRequests.confirmWithdraw')}
          onConfirm={() => sendMutation(logEditRoutes.withdraw, { params: { id }, body: {} })}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </ListRow>
  );
}

/** The requests that wait for a driver's answer and that the user can withdraw. It renders nothing without any. */
export function PendingRequestList(filter: { driverId?: string; drivingPeriodId?: string }): ReactNode {
  const { t } = useTranslation();
  const requests = useServerQuery(logEditRoutes.listPending, { query: filter }).data?.items ?? [];
  if (requests.length === 0) return null;
  return (
    <ListCard title={t('editRequests.waiting')}>
      {requests.map((request) => (
        <PendingRequestRow key={request.id} request={request} />
      ))}
    </ListCard>
  );
}
