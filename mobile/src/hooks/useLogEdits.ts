import {
  getDateRangeInterval,
  getReminderRange,
  listWaitingDates,
  MINUTE_MS,
  type Drive,
  type DutyEvent,
  type EditRequest,
  type Interval,
} from '@dutyline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { DRIVER_LOG_TOPICS, readDriverLog } from '../lib/duty-log/readDriverLog';
import { EDIT_REQUEST_TOPICS, readEditRequests } from '../lib/log-edits/readEditRequests';
import { readPreviewEvents } from '../lib/log-edits/recordLogEdit';
import { readUnclaimedDrives } from '../lib/log-edits/unassignedDrives';
import { useAccount } from './useAccount';
import { useFleet } from './useCompanyState';
import { useDriverLog } from './useDriverLog';
import { useEquipment } from './useDutyView';
import { useLocalQuery } from './useLocalQuery';
import { useLogToday } from './useLogDate';
import { useLogSettings } from './useLogSettings';
import { useNow } from './useNow';
import { useServices } from './useServices';

export function useEditRequests(): UseQueryResult<EditRequest[]> {
  const { user } = useAccount();
  return useLocalQuery(['editRequests', user.id], EDIT_REQUEST_TOPICS, (reader) => readEditRequests(reader, user.id));
}

/** The signed-in driver's events that a change within `range` and its preview depend on. */
export function usePreviewEvents(range: Interval): UseQueryResult<DutyEvent[]> {
  const { user } = useAccount();
  const { clock } = useServices();
  return useLocalQuery(['previewEvents', user.id, range], DRIVER_LOG_TOPICS, (reader) =>
    readPreviewEvents(range, clock.now(), (interval) => readDriverLog(reader, user.id, interval)),
  );
}

export function useWaitingDates(): string[] {
  const settings = useLogSettings();
  // The last millisecond of the present minute, so that the memo's input changes once a minute.
  const minuteStartMs = Math.floor(useNow(MINUTE_MS) / MINUTE_MS) * MINUTE_MS;
  const minuteEndMs = minuteStartMs + MINUTE_MS - 1;
  const { firstDate, lastDate } = getReminderRange(useLogToday());
  const events = useDriverLog(getDateRangeInterval(firstDate, lastDate, settings)).data?.events;
  return useMemo(() => listWaitingDates(events ?? [], settings, minuteEndMs), [events, settings, minuteEndMs]);
}

/** The selected vehicle's unclaimed driving of the last 8 days. */
export function useUnclaimedDrives(): Drive[] {
  const { user } = useAccount();
  const fleet = useFleet();
  const { clock } = useServices();
  const { vehicleId } = useEquipment();
  const key = [
    'unclaimedDrives',
    user.id,
    vehicleId,
    fleet.recentUnassignedDrives.map(({ id }) => id),
    fleet.claimedDriveIds,
  ];
  return (
    useLocalQuery(key, DRIVER_LOG_TOPICS, (reader) =>
      readUnclaimedDrives(reader, user.id, fleet, vehicleId, clock.now()),
    ).data ?? []
  );
}
