import { listStopsInDriving, type Violation } from '@dutyline/core';
import { mergeViolations, readStoredViolations, VIOLATION_TOPICS } from '../lib/alerts/violationRows';
import type { QueryState } from './types';
import { useAccount } from './useAccount';
import { useLogEvaluation, useRecentLog } from './useDriverLog';
import { useLocalQuery } from './useLocalQuery';
import { useNow } from './useNow';

/** The signed-in driver's violations, newest first. */
export function useViolations(): QueryState<Violation[]> {
  const { user } = useAccount();
  const nowMs = useNow();
  const log = useRecentLog().data;
  const { violations } = useLogEvaluation(log?.events ?? []);
  const stored = useLocalQuery(['violations', user.id], VIOLATION_TOPICS, (reader) =>
    readStoredViolations(reader, user.id),
  );
  if (!stored.data || !log?.hasHistory) return stored;

  const stops = listStopsInDriving(log.events);
  const data = mergeViolations(user.id, stored.data, violations, nowMs).map((violation) => {
    const isDuringStop = stops.some(
      ({ startAt, endAt }) => startAt < violation.startedAt && violation.startedAt < endAt,
    );
    return isDuringStop ? { ...violation, startedWhileStopped: true } : violation;
  });
  return { ...stored, data };
}
