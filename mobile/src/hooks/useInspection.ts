import { getDateRangeInterval, getRoadsideRange, listDates, transferRoutes } from '@dutyline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { QueryState } from '../components/common';
import type { DriverLog } from '../lib/duty-log/readDriverLog';
import type { DocumentContext } from '../lib/pdf/html';
import { Formatter } from '../utils/formatters';
import { useAccount } from './useAccount';
import { useDriverLog } from './useDriverLog';
import { useToday } from './useLogDate';
import { useOwnRecords, type OwnRecord } from './useOwnRecords';
import { useServices } from './useServices';

/** Returns the context of a regulatory document, which is in English whatever the user's language. */
export function useEnglishContext(): DocumentContext {
  const account = useAccount();
  const t = useServices().i18n.getFixedT('en');
  return { t, account, formatter: new Formatter(t, account.company.timezone) };
}

export function useRoadsideLog(): { dates: string[]; query: UseQueryResult<DriverLog> } {
  const { firstDate, lastDate } = getRoadsideRange(useToday());
  return {
    dates: listDates(firstDate, lastDate),
    query: useDriverLog(getDateRangeInterval(firstDate, lastDate, useAccount().company.timezone)),
  };
}

export function useOwnTransfers(): QueryState<OwnRecord<'transfer'>[]> {
  const driverId = useAccount().user.id;
  return useOwnRecords('transfer', (sendRequest) => sendRequest(transferRoutes.list, { query: { driverId } }));
}
