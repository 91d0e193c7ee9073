import { joinDetails, joinLines, type SyncState, type Transfer } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useIsServerReachable } from '../../hooks/useSyncStatus';
import { ListRow, Notice } from '../common';

const TONE_BY_STATE = { queued: 'warning', sent: 'success', failed: 'error' } as const;

export function TransferNotice({
  transfer,
  syncState = 'synced',
}: {
  transfer: Transfer;
  syncState?: SyncState;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsServerReachable();
  const state = syncState === 'failed' ? 'failed' : transfer.state;
  const textBySyncState = {
    local: t(isOnline ? 'transfers.sending' : 'transfers.willSend'),
    failed: t('transfers.refused'),
    synced: joinLines(
      transfer.response,
      transfer.submissionId !== null && t('transfers.submissionId', { id: transfer.submissionId }),
    ),
  };
  return (
    <Notice tone={TONE_BY_STATE[state]} title={t(`transfers.states.${state}`)} text={textBySyncState[syncState]} />
  );
}

export function TransferRow({ transfer, syncState }: { transfer: Transfer; syncState?: SyncState }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName, getTruckName } = useNames();
  const { driverId, vehicleId, firstDate, lastDate, method, commentKey, requestedAt } = transfer;
  return (
    <ListRow
      title={joinDetails(
        vehicleId ? getTruckName(vehicleId) : getDriverName(driverId),
        `${formatter.formatDate(firstDate)} – ${formatter.formatDate(lastDate)}`,
      )}
      detail={joinDetails(t(`transfers.methods.${method}`), commentKey, formatter.formatDateTime(requestedAt))}
    >
      <TransferNotice transfer={transfer} syncState={syncState} />
    </ListRow>
  );
}
