import type { ErrorCode } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { deleteQueueRow, retryFailedRow, type QueueRow } from '../../lib/records/queueRows';
import { getUpload } from '../../lib/records/recordKinds';
import { translateErrorCode } from '../../utils/errorText';
import { AppText, Button, ErrorNotice, ListCard, ListRow } from '../common';

/** With these the server has the record, and refused only a change to it. */
const DISMISSIBLE_CODES: (string | null)[] = ['quarter_filed', 'edit_conflict'] satisfies ErrorCode[];

/** A refused change has no effect, so it can be dismissed. A refused record stays until the server has it. */
function isDismissible({ kind, errorCode }: QueueRow): boolean {
  return Boolean(getUpload(kind).isDismissible) || DISMISSIBLE_CODES.includes(errorCode);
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
              {row.errorCode === 'edit_conflict'
                ? t('sync.conflictText')
                : translateErrorCode(t, row.errorCode ?? '', row.errorMessage ?? '')}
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
