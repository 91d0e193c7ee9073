import { evaluateLog, type DutyEvent, type Equipment, type Interval, type LogEvaluation } from '@dutyline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { getLogCursor } from '../lib/duty-log/pullLogChanges';
import { DRIVER_LOG_TOPICS, readDriverLog, readRecentEvents, type DriverLog } from '../lib/duty-log/readDriverLog';
import { getStoredEquipment, NO_EQUIPMENT } from '../lib/duty-tracking/DutyTracker';
import { useAccount } from './useAccount';
import { useLocalQuery, useStoredValue } from './useLocalQuery';
import { useNow } from './useNow';
import { useServices } from './useServices';

export function useDriverLog(interval: Interval): UseQueryResult<DriverLog> {
  const { user } = useAccount();
  return useLocalQuery(['driverLog', user.id, interval], DRIVER_LOG_TOPICS, (reader) =>
    readDriverLog(reader, user.id, interval),
  );
}

export interface RecentLog {
  events: DutyEvent[];
  /** False on a new phone until its first pull completes. */
  hasHistory: boolean;
}

export function useRecentLog(): UseQueryResult<RecentLog> {
  const { user } = useAccount();
  const { clock } = useServices();
  const cursor = getLogCursor(user.id);
  return useLocalQuery(['recentLog', user.id], [...DRIVER_LOG_TOPICS, cursor.key], async (reader) => ({
    events: await readRecentEvents(reader, user.id, clock.now()),
    hasHistory: (await cursor.read(reader))?.hasHistory ?? false,
  }));
}

/** Evaluates `events` at the present time, and again as time passes. */
export function useLogEvaluation(events: DutyEvent[]): LogEvaluation<DutyEvent> {
  return evaluateLog(events, useAccount().company, useNow());
}

export function useEquipment(): Equipment {
  return useStoredValue(getStoredEquipment(useAccount().user.id)).data ?? NO_EQUIPMENT;
}
