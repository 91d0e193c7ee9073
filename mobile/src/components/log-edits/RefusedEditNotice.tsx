import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useServices } from '../../hooks/useServices';
import { deleteQueueRow, getQueueTopic, listUnsyncedRows } from '../../lib/records/queueRows';
import { translateErrorCode } from '../../utils/errorText';
import { Button, Notice, useFailureToast } from '../common';

/** Tells the driver why the server did not apply an edit. */
export function RefusedEditNotice(): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const formatter = useFormatter();
  const { database } = useServices();
  const { user } = useAccount();
  const rows = useLocalQuery(['logEditRows', user.id], [getQueueTopic('dutyLog')], (reader) =>
    listUnsyncedRows(reader, user.id, 'logEdit'),
  ).data;
  const row = rows?.find(({ state }) => state === 'failed');
  if (!row) return null;

  return (
    <Notice
      tone="error"
      title={t('edits.refused', { date: formatter.formatDate(formatter.getLogDate(row.occurredAt)) })}
      text={translateErrorCode(t, row.errorCode ?? '', row.errorMessage ?? '')}
    >
      <Button
        variant="secondary"
        label={t('common.dismiss')}
        onPress={() => reportFailure(database.runTransaction((transaction) => deleteQueueRow(transaction, row)))}
      />
    </Notice>
  );
}
