import { getDateRangeInterval, getRoadsideRange, listDates, SECOND_MS } from '@dutyline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { DriverLog } from '../lib/duty-log/readDriverLog';
import type { DocumentContext } from '../lib/pdf/html';
import { Formatter } from '../utils/formatters';
import type { QueryState } from './types';
import { useAccount } from './useAccount';
import { useFleet, useServerInfo } from './useCompanyState';
import { useDriverLog } from './useDriverLog';
import { useToday } from './useLogDate';
import { useOwnRecords, type OwnRecord } from './useOwnRecords';
import { useServices } from './useServices';

const TRANSFER_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useDocumentContext(t: TFunction): DocumentContext {
  const account = useAccount();
  const { vehicles } = useFleet();
  const { eldRegistration } = useServerInfo();
  return { t, account, vehicles, eldRegistration, formatter: new Formatter(t, account.company.timezone) };
}

/** Returns the context of a regulatory document, which is in English whatever the user's language. */
export function useEnglishContext(): DocumentContext {
  return useDocumentContext(useServices().i18n.getFixedT('en'));
}

export function useRoadsideLog(): { dates: string[]; query: UseQueryResult<DriverLog> } {
  const { firstDate, lastDate } = getRoadsideRange(useToday());
  return {
    dates: listDates(firstDate, lastDate),
    query: useDriverLog(getDateRangeInterval(firstDate, lastDate, useAccount().company.timezone)),
  };
}

export function useOwnTransfers(): QueryState<OwnRecord<'transfer'>[]> {
  return useOwnRecords('transfer', { refetchIntervalMs: TRANSFER_REFETCH_INTERVAL_MS });
}
