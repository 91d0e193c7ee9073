import { evaluateLog, type DutyEvent, type Interval, type LogEvaluation } from '@dutyline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { DRIVER_LOG_TOPICS, readDriverLog, readRecentLog, type DriverLog } from '../lib/duty-log/readDriverLog';
import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';
import { useLogSettings } from './useLogSettings';
import { useNow } from './useNow';
import { useServices } from './useServices';

export function useDriverLog(interval: Interval): UseQueryResult<DriverLog> {
  const { user } = useAccount();
  return useLocalQuery(['driverLog', user.id, interval], DRIVER_LOG_TOPICS, (reader) =>
    readDriverLog(reader, user.id, interval),
  );
}

export function useRecentLog(): UseQueryResult<DriverLog> {
  const { user } = useAccount();
  const { clock } = useServices();
  return useLocalQuery(['recentLog', user.id], DRIVER_LOG_TOPICS, (reader) =>
    readRecentLog(reader, user.id, clock.now()),
  );
}

/** Evaluates `events` at the present time, and again as time passes. */
export function useLogEvaluation(events: DutyEvent[]): LogEvaluation<DutyEvent> {
  return evaluateLog(events, useLogSettings(), useNow());
}
