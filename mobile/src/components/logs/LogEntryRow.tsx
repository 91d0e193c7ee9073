import {
  getDurationMs,
  isAutomaticDriving,
  isForeignRecord,
  joinDetails,
  type LogEntry,
  type StatusEvent,
  type SyncState,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { Icon, ListRow, Row } from '../common';
import { StatusTag } from '../status/StatusBadge';
import { SyncStateIcon } from '../sync/SyncBadge';

interface LogEntryRowProps {
  entry: LogEntry;
  overriddenStatuses: StatusEvent[];
  syncState: SyncState;
  isSelected: boolean;
  onPress: () => void;
}

export function LogEntryRow({
  entry,
  overriddenStatuses,
  syncState,
  isSelected,
  onPress,
}: LogEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const overriddenTexts = overriddenStatuses.map(({ status, startAt }) =>
    t('logs.overridden', { status, time: formatter.formatTimeWithoutZone(startAt) }),
  );
  const isImported = isForeignRecord(entry.event);
  return (
    <ListRow
      leading={<StatusTag status={entry.status} />}
      title={joinDetails(
        formatter.formatTimeWithoutZone(entry.startMs),
        formatter.formatDuration(getDurationMs(entry)),
      )}
      detail={joinDetails(formatter.formatEventLocation(entry.event), entry.event.note, ...overriddenTexts)}
      trailing={
        <Row>
          <Icon
            name={isImported || isAutomaticDriving(entry.event) ? 'lock-closed-outline' : 'create-outline'}
            size="small"
          />
          <SyncStateIcon state={syncState} />
        </Row>
      }
      isSelected={isSelected}
      onPress={isImported ? undefined : onPress}
    />
  );
}
