import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { QueueRow, RecordKind } from '../../lib/sync/queuedRecords';
import { deleteQueueRow, retryFailedRow } from '../../lib/sync/queueRows';
import { translateErrorCode } from '../../utils/errorText';
import { AppText, Button, ErrorNotice, ListCard, ListRow } from '../common';

/** A refused change has no effect, so it can be dismissed. A refused record stays until the server has it. */
const DISMISSIBLE_KINDS: RecordKind[] = [
  'logEdit',
  'acknowledgement',
  'transfer',
  'profile',
  'safetyEvent',
  'supportRequest',
  'pairing',
];

function isDismissible({ kind, errorCode }: QueueRow): boolean {
  return DISMISSIBLE_KINDS.includes(kind) || errorCode === 'quarter_filed';
}

export function FailedRecordList({ rows }: { rows: QueueRow[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database } = useServices();
  const update = useAsyncAction((row: QueueRow, updateRow: typeof retryFailedRow) =>
    database.runTransaction((transaction) => updateRow(transaction, row)),
  );
  if (rows.length === 0) return null;
  return (
    <>
      <ErrorNotice error={update.error} />
      <ListCard title={t('sync.failedTitle')}>
        {rows.map((row) => (
          <ListRow
            key={row.seq}
            icon="alert-circle-outline"
            iconColor={COLOR.error}
            title={t(`sync.kinds.${row.kind}`)}
            detail={formatter.formatDateTime(row.occurredAt)}
          >
            <AppText variant="detail" color={COLOR.text}>
              {translateErrorCode(t, row.errorCode ?? '', row.errorMessage ?? '')}
            </AppText>
            <Button variant="secondary" label={t('common.retry')} onPress={() => update.run(row, retryFailedRow)} />
            {isDismissible(row) && (
              <Button
                variant="link"
                label={t('common.discard.confirm')}
                onPress={() => update.run(row, deleteQueueRow)}
              />
            )}
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}
