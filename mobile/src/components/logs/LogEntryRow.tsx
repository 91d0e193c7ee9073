import { getDurationMs, isAutomaticDriving, type LogEntry, type SyncState } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/formatters';
import { Icon, ListRow, Row } from '../common';
import { StatusTag } from '../status/StatusBadge';
import { SyncStateIcon } from '../sync/SyncBadge';

interface LogEntryRowProps {
  entry: LogEntry;
  syncState: SyncState;
  isSelected: boolean;
  onPress: () => void;
}

export function LogEntryRow({ entry, syncState, isSelected, onPress }: LogEntryRowProps): ReactNode {
  const formatter = useFormatter();
  return (
    <ListRow
      leading={<StatusTag status={entry.status} />}
      title={joinDetails(formatter.formatTime(entry.startMs), formatter.formatDuration(getDurationMs(entry)))}
      detail={joinDetails(formatter.formatEventLocation(entry.event), entry.event.note)}
      trailing={
        <Row>
          <Icon name={isAutomaticDriving(entry.event) ? 'lock-closed-outline' : 'create-outline'} size="small" />
          <SyncStateIcon state={syncState} />
        </Row>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
