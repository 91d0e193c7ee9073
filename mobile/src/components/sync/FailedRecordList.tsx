import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { QueueRow } from '../../lib/sync/queuedRecords';
import { retryFailedRow } from '../../lib/sync/queueRows';
import { translateErrorCode } from '../../utils/errorText';
import { AppText, Button, ErrorNotice, ListCard, ListRow } from '../common';

export function FailedRecordList({ rows }: { rows: QueueRow[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database } = useServices();
  const retry = useAsyncAction((row: QueueRow) =>
    database.runTransaction((transaction) => retryFailedRow(transaction, row)),
  );
  if (rows.length === 0) return null;
  return (
    <>
      <ErrorNotice error={retry.error} />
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
            <Button variant="secondary" label={t('common.retry')} onPress={() => retry.run(row)} />
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}
