import {
  buildHosLog,
  compareTrueFirst,
  findStatusAt,
  getAvailableWithBreaksMs,
  getHosState,
  getLogSettings,
  HOUR_MS,
  isRestStatus,
  type DriverFilter,
  type DutyStatus,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import { selectMatchingDrivers } from '../../accounts/users/queries';
import { mapInChunks } from '../../infrastructure/database/mapInChunks';
import { readPage, slicePage, type Page } from '../../infrastructure/database/pagination';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { listHosInputs } from '../../logbook/duty-log/hosEvents';
import { countOpenFindings } from './summarizeDrivers';

const LOW_HOURS_MS = 2 * HOUR_MS;
const STATUS_ORDER: (DutyStatus | undefined)[] = ['D', 'YM', 'ON', 'PC', 'SB', 'OFF', undefined];

interface RankedDriver {
  driver: UserRow;
  findingCount: number;
  /** These two are read only for an order or a group that needs them. */
  status?: DutyStatus;
  availableMs: number;
}

const IS_IN_GROUP: Record<DriverFilter['group'], (driver: RankedDriver) => boolean> = {
  all: () => true,
  driving: ({ status }) => status === 'D',
  onDuty: ({ status }) => status === 'ON' || status === 'YM',
  resting: ({ driver, status }) => driver.active && status !== undefined && isRestStatus(status),
  lowHours: ({ driver, availableMs }) => driver.active && availableMs < LOW_HOURS_MS,
  withFindings: ({ findingCount }) => findingCount > 0,
};

const GET_SORT_KEY: Record<DriverFilter['order'], (driver: RankedDriver) => number> = {
  name: () => 0,
  status: ({ status }) => STATUS_ORDER.indexOf(status),
  mostHours: ({ availableMs }) => -availableMs,
  fewestHours: ({ availableMs }) => availableMs,
  findings: ({ findingCount }) => -findingCount,
};

/** Deactivated drivers are last, and equal drivers are in the order of their names. */
export async function searchDrivers(
  { database, clock }: ServerDependencies,
  companyId: string,
  { search, order, group }: DriverFilter,
  offset: number,
): Promise<Page<UserRow>> {
  const query = selectMatchingDrivers(database, companyId, search);
  if (order === 'name' && group === 'all') return readPage(query, offset);

  const matches = await query.execute();
  const needsFindings = order === 'findings' || group === 'withFindings';
  const findingCountById = await countOpenFindings(database, needsFindings ? matches.map(({ id }) => id) : []);
  const rankByFindings = (driver: UserRow): RankedDriver => ({
    driver,
    findingCount: findingCountById.get(driver.id) ?? 0,
    availableMs: 0,
  });

  let rankedDrivers = matches.map(rankByFindings);
  const needsClocks = (order !== 'name' && order !== 'findings') || (group !== 'all' && group !== 'withFindings');
  if (needsClocks) {
    const company = await getCompany(database, companyId);
    const drivers = matches.map((driver) => ({ driver, settings: getLogSettings({ user: driver, company }) }));
    rankedDrivers = await mapInChunks(drivers, async (chunk) => {
      const inputs = await listHosInputs(database, chunk, clock.now());
      return inputs.map(({ driver, input }) => ({
        ...rankByFindings(driver),
        status: findStatusAt(input.events, input.evaluatedAt)?.status,
        availableMs: getAvailableWithBreaksMs(getHosState(buildHosLog(input)).remainingMs),
      }));
    });
  }

  const getSortKey = GET_SORT_KEY[order];
  const sortedDrivers = rankedDrivers
    .filter(IS_IN_GROUP[group])
    .sort(
      (left, right) =>
        compareTrueFirst(left.driver.active, right.driver.active) || getSortKey(left) - getSortKey(right),
    );
  return slicePage(
    sortedDrivers.map(({ driver }) => driver),
    offset,
  );
}
