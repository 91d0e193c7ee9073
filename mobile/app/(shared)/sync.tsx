import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ListCard, Notice, QueryView, ScreenLayout, ValueRow } from '../../src/components/common';
import { FailedRecordList } from '../../src/components/sync/FailedRecordList';
import { SyncFailureNotice } from '../../src/components/sync/SyncFailureNotice';
import { COLOR } from '../../src/constants/theme';
import { useAccount } from '../../src/hooks/useAccount';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useLocalQuery } from '../../src/hooks/useLocalQuery';
import { useNow } from '../../src/hooks/useNow';
import { useServices } from '../../src/hooks/useServices';
import { useQueueCounts } from '../../src/hooks/useSyncStatus';
import { listFailedRows, QUEUE_TOPICS } from '../../src/lib/records/queueRows';
import { QUEUE_NAMES, type QueueName } from '../../src/lib/records/types';

function QueueStatusRow({ queue }: { queue: QueueName }): ReactNode {
  const { t } = useTranslation();
  const { localCount, failedCount } = useQueueCounts([queue]);
  const label = t(`sync.queues.${queue}`);
  if (localCount > 0)
    return <ValueRow label={label} value={t('sync.waitingCount', { count: localCount })} color={COLOR.warning} />;
  if (failedCount > 0)
    return <ValueRow label={label} value={t('sync.failedCount', { count: failedCount })} color={COLOR.error} />;
  return <ValueRow label={label} value={t('sync.allSent')} color={COLOR.success} />;
}

export default function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { sync } = useServices();
  const { user } = useAccount();
  const { isOnline, failure, lastPulledAtMs } = useStore(sync.store);
  const failedRows = useLocalQuery(['failedRows', user.id], QUEUE_TOPICS, (reader) => listFailedRows(reader, user.id));
  const manualSync = useAsyncAction(() => sync.syncNow());

  return (
    <ScreenLayout
      title={t('sync.title')}
      subtitle={
        lastPulledAtMs === null ? undefined : t('sync.lastSynced', { age: formatter.formatAge(lastPulledAtMs, nowMs) })
      }
      footer={<Button label={t('sync.syncNow')} isBusy={manualSync.isRunning} onPress={manualSync.run} />}
    >
      <SyncFailureNotice />
      {isOnline && !failure && (
        <Notice tone="success" icon="cloud-done-outline" title={t('sync.online')} text={t('sync.onlineText')} />
      )}
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" title={t('sync.offline')} text={t('sync.offlineText')} />
      )}
      <ListCard>
        {QUEUE_NAMES.map((queue) => (
          <QueueStatusRow key={queue} queue={queue} />
        ))}
      </ListCard>
      <QueryView query={failedRows}>{(rows) => <FailedRecordList rows={rows} />}</QueryView>
    </ScreenLayout>
  );
}
