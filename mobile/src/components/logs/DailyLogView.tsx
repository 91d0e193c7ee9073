import {
  buildDailyLog,
  filterEventsWithin,
  filterLogRequiredDates,
  filterUncertifiedDates,
  isAutomaticDriving,
  isWhollyImported,
  listCertifications,
  TIMELINE_MARGIN_MS,
  type DailyLog,
  type DutyEvent,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import type { QueryState } from '../../hooks/types';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import type { DriverLog } from '../../lib/duty-log/readDriverLog';
import {
  Badge,
  BadgeButton,
  BadgeButtonRow,
  Button,
  EmptyState,
  Notice,
  QueryView,
  RecordList,
  type EmptyStateProps,
} from '../common';
import { GridCard } from '../grid/GridCard';
import { AutomaticDrivingSheet } from '../log-edits/AutomaticDrivingSheet';
import { EditHistoryButton } from '../log-edits/EditHistoryButton';
import type { EditTarget } from '../log-edits/editTarget';
import { RefusedEditNotice } from '../log-edits/RefusedEditNotice';
import { DayNavigator } from './DayNavigator';
import { DayRuleNotices } from './DayRuleNotices';
import { LoadButton } from './LoadButton';
import { LogEntryRow } from './LogEntryRow';

interface DailyLogViewProps {
  date: string;
  /** The driver's local database, or the server for a manager. */
  query: QueryState<Pick<DriverLog, 'events'> & Partial<DriverLog>>;
  emptyState: EmptyStateProps;
  documents: ReactNode;
  onChangeDate: (date: string) => void;
  onEdit: (target: EditTarget) => void;
  /** Only the driver can certify. */
  onCertify?: () => void;
  onRefresh: () => Promise<unknown>;
}

function DayView({
  date,
  events,
  syncStateById,
  emptyState,
  documents,
  onEdit,
  onCertify,
  onRefresh,
  log,
}: DailyLogViewProps & Pick<DriverLog, 'events'> & Partial<DriverLog> & { log: DailyLog }): ReactNode {
  const { t } = useTranslation();
  const settings = useLogSettings();
  const knownUntilMs = Math.min(useNow(), log.endMs + TIMELINE_MARGIN_MS);
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const [drivingEvent, setDrivingEvent] = useState<DutyEvent | null>(null);
  const selectedEntry = log.entries.find(({ event }) => event.id === selectedEventId);
  const isCertified = filterUncertifiedDates(events, [date], settings).length === 0;
  const needsCertification = !isCertified && filterLogRequiredDates(events, [date], settings, knownUntilMs).length > 0;

  const header = (
    <>
      {onCertify && <RefusedEditNotice />}
      <GridCard
        day={log}
        entries={log.entries}
        highlight={selectedEntry}
        onSelectTime={(atMs) => setSelectedEventId(log.entries.findLast(({ startMs }) => startMs <= atMs)?.event.id)}
      />
      <DayRuleNotices events={events} day={log} />
      {log.importedDay && <Notice icon="download-outline" text={t('logImports.importedDay', log.importedDay)} />}
      {!isWhollyImported(log) && (
        <BadgeButtonRow>
          {log.entries.length > 0 && (isCertified || (needsCertification && !onCertify)) && (
            <Badge
              icon={isCertified ? 'checkmark' : undefined}
              color={isCertified ? COLOR.success : COLOR.warning}
              label={t(isCertified ? 'certification.certified' : 'certification.uncertified')}
            />
          )}
          <EditHistoryButton events={events} day={log} />
          <BadgeButton icon="add" color={COLOR.accent} label={t('edits.insertTitle')} onPress={() => onEdit({})} />
          {onCertify && <LoadButton log={log} />}
        </BadgeButtonRow>
      )}
    </>
  );

  return (
    <>
      <RecordList
        key={date}
        header={header}
        footer={documents}
        items={log.entries}
        getKey={({ event }) => event.id}
        renderRow={(entry) => (
          <LogEntryRow
            entry={entry}
            overriddenStatuses={filterEventsWithin(log.overriddenStatuses, entry)}
            syncState={syncStateById?.[entry.event.id] ?? 'synced'}
            isSelected={entry === selectedEntry}
            onPress={() =>
              isAutomaticDriving(entry.event) ? setDrivingEvent(entry.event) : onEdit({ eventId: entry.event.id })
            }
          />
        )}
        emptyState={emptyState}
        onRefresh={onRefresh}
      />
      {onCertify && needsCertification && (
        <View style={styles.certify}>
          <Button
            label={t(listCertifications(events, date).length > 0 ? 'certification.again' : 'certification.thisDay')}
            onPress={onCertify}
          />
        </View>
      )}
      {drivingEvent && (
        <AutomaticDrivingSheet
          event={drivingEvent}
          events={events}
          onEdit={onEdit}
          onClose={() => setDrivingEvent(null)}
        />
      )}
    </>
  );
}

/** One day of a log: date, grid and events. Drivers and managers see the same view. */
export function DailyLogView(props: DailyLogViewProps): ReactNode {
  const { t } = useTranslation();
  const { date, query, onChangeDate } = props;
  const log = buildDailyLog(query.data?.events ?? [], date, useLogSettings(), useNow());
  return (
    <>
      <DayNavigator date={date} drivenMiles={log.drivenMiles} onChange={onChangeDate} />
      <QueryView query={query}>
        {(data) =>
          data.hasHistory === false ? (
            <EmptyState
              icon="cloud-download-outline"
              title={t('home.loadingHistory')}
              text={t('home.loadingHistoryText')}
            />
          ) : (
            <DayView {...props} {...data} log={log} />
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  certify: { paddingBottom: SPACING.md },
});
