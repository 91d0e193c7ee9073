import { buildDailyLog, type DailyLog } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import type { DriverLog } from '../../lib/duty-log/readDriverLog';
import { Card, QueryView, RecordList, type EmptyStateProps, type QueryState } from '../common';
import { DayNavigator } from './DayNavigator';
import { DutyGrid } from './DutyGrid';
import { LogEntryRow } from './LogEntryRow';

interface DailyLogViewProps {
  date: string;
  /** The driver's local database, or the server for a manager. */
  query: QueryState<Pick<DriverLog, 'events'> & Partial<DriverLog>>;
  emptyState: EmptyStateProps;
  onChangeDate: (date: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** One day of a log: date, grid and events. Drivers and managers see the same view. */
export function DailyLogView({ date, query, emptyState, onChangeDate, onRefresh }: DailyLogViewProps): ReactNode {
  const { company } = useAccount();
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const log: DailyLog = buildDailyLog(query.data?.events ?? [], date, company.timezone, useNow());
  const selectedEntry = log.entries.find(({ event }) => event.id === selectedEventId);
  const selectEntryAt = (atMs: number): void =>
    setSelectedEventId(log.entries.findLast(({ startMs }) => startMs <= atMs)?.event.id);

  return (
    <>
      <DayNavigator date={date} drivenMiles={log.drivenMiles} onChange={onChangeDate} />
      <QueryView query={query}>
        {({ syncStateById }) => (
          <>
            <Card style={styles.gridCard}>
              <DutyGrid day={log} entries={log.entries} highlight={selectedEntry} onSelectTime={selectEntryAt} />
            </Card>
            <RecordList
              key={date}
              items={log.entries}
              getKey={({ event }) => event.id}
              renderRow={(entry) => (
                <LogEntryRow
                  entry={entry}
                  syncState={syncStateById?.[entry.event.id] ?? 'synced'}
                  isSelected={entry === selectedEntry}
                  onPress={() => setSelectedEventId(entry.event.id)}
                />
              )}
              emptyState={emptyState}
              onRefresh={onRefresh}
            />
          </>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ gridCard: { padding: SPACING.md } });
