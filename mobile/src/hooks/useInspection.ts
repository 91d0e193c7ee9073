import {
  Formatter,
  getDateRangeInterval,
  getRoadsideRange,
  SECOND_MS,
  type DocumentContext,
  type EldReport,
} from '@dutyline/core';
import type { TFunction } from 'i18next';
import { DRIVER_LOG_TOPICS } from '../lib/duty-log/readDriverLog';
import { buildOwnReport, readOwnReportRecords } from '../lib/inspection/ownReport';
import type { QueryState } from './types';
import { useAccount } from './useAccount';
import { useFleet, useServerInfo } from './useCompanyState';
import { useLocalQuery } from './useLocalQuery';
import { useLogToday } from './useLogDate';
import { useLogSettings } from './useLogSettings';
import { useNow } from './useNow';
import { useOwnRecords, type OwnRecord } from './useOwnRecords';
import { useServices } from './useServices';

const TRANSFER_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useDocumentContext(t: TFunction): DocumentContext {
  const account = useAccount();
  const { vehicles } = useFleet();
  const { eldRegistration } = useServerInfo();
  return { t, account, vehicles, eldRegistration, formatter: new Formatter(t, useLogSettings()) };
}

/** Returns the context of a regulatory document, which is in English whatever the user's language. */
export function useEnglishContext(): DocumentContext {
  return useDocumentContext(useServices().i18n.getFixedT('en'));
}

/** The signed-in driver's report of today and the previous 7 days, with the present values. */
export function useRoadsideReport(): QueryState<EldReport> {
  const services = useServices();
  const account = useAccount();
  const fleet = useFleet();
  const nowMs = useNow();
  const range = getRoadsideRange(useLogToday());
  const key = [
    'roadsideReport',
    account.user.id,
    getDateRangeInterval(range.firstDate, range.lastDate, useLogSettings()),
    fleet.recentUnassignedDrives,
    fleet.claimedDriveIds,
  ];
  const query = useLocalQuery(key, DRIVER_LOG_TOPICS, (reader) =>
    readOwnReportRecords(reader, account, fleet, range, nowMs),
  );
  return { ...query, data: query.data && buildOwnReport(services, account, range, query.data) };
}

export function useOwnTransfers(): QueryState<OwnRecord<'transfer'>[]> {
  return useOwnRecords('transfer', { refetchIntervalMs: TRANSFER_REFETCH_INTERVAL_MS });
}
