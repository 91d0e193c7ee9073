import {
  ALL_ROLES,
  canDrive,
  formatLocalTime,
  Formatter,
  getDateRangeInterval,
  getFullName,
  getUtcOffsetMinutes,
  toTimeRange,
  type Company,
  type DateRange,
  type DocumentContext,
  type TimeRange,
  type User,
  type Vehicle,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import { listUsers } from '../../accounts/users/queries';
import { listVehicles } from '../../equipment/vehicles/queries';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { getAppTranslator } from '../../locales/appTexts';
import { listAuditSubjects } from '../../logbook/transfers/queries';

/** What an archive or a report covers. */
export interface AuditScope extends DateRange, TimeRange {
  dependencies: ServerDependencies;
  caller: UserCaller;
  company: Company;
  drivers: User[];
  vehicles: Vehicle[];
  isWholeFleet: boolean;
  /** Every user of the company. */
  userById: Map<string | null, User>;
  context: DocumentContext;
}

/** With only drivers, the scope has the trucks that they used; with only trucks, the drivers who used them. */
export async function readAuditScope(
  dependencies: ServerDependencies,
  caller: UserCaller,
  { driverIds, vehicleIds, firstDate, lastDate }: DateRange & { driverIds?: string[]; vehicleIds?: string[] },
): Promise<AuditScope> {
  const { database, regulator } = dependencies;
  const company = await getCompany(database, caller.companyId);
  const users = await listUsers(database, company.id, ALL_ROLES);
  const vehicles = await listVehicles(database, company.id);
  for (const id of driverIds ?? [])
    requireRow(
      users.find((user) => user.id === id && canDrive(user.role)),
      `driver ${id}`,
    );
  for (const id of vehicleIds ?? [])
    requireRow(
      vehicles.find((vehicle) => vehicle.id === id),
      `vehicle ${id}`,
    );

  const range = toTimeRange(getDateRangeInterval(firstDate, lastDate, company.timezone));
  const isWholeFleet = !driverIds && !vehicleIds;
  const uses = isWholeFleet ? [] : (await listAuditSubjects(database, company.id, range)).vehicleUses;
  const selectedUses = driverIds
    ? uses.filter(({ driverId }) => driverId !== null && driverIds.includes(driverId))
    : uses.filter(({ vehicleId }) => vehicleIds?.includes(vehicleId));
  const includedDriverIds = driverIds ?? selectedUses.map(({ driverId }) => driverId);
  const includedVehicleIds = vehicleIds ?? selectedUses.map(({ vehicleId }) => vehicleId);
  const t = getAppTranslator('en');
  return {
    dependencies,
    caller,
    company,
    firstDate,
    lastDate,
    ...range,
    isWholeFleet,
    drivers: users.filter(({ id, role }) => canDrive(role) && (isWholeFleet || includedDriverIds.includes(id))),
    vehicles: vehicles.filter(({ id }) => isWholeFleet || includedVehicleIds.includes(id)),
    userById: new Map(users.map((user) => [user.id, user])),
    context: {
      t,
      vehicles,
      formatter: new Formatter(t, company.timezone),
      account: { user: caller.user, company },
      eldRegistration: regulator?.registration ?? null,
    },
  };
}

export function getUserName({ userById }: AuditScope, userId: string | null): string {
  const user = userById.get(userId);
  return user ? getFullName(user) : '';
}

export function getUnitNumber({ context }: AuditScope, vehicleId: string | null): string {
  return context.vehicles.find(({ id }) => id === vehicleId)?.unitNumber ?? '';
}

/** Formats an instant in the company's time zone, with its offset from UTC. */
export function formatReportTime({ company: { timezone } }: AuditScope, timestamp: string | null | undefined): string {
  if (!timestamp) return '';
  const epochMs = Date.parse(timestamp);
  return `${formatLocalTime(epochMs, timezone)} UTC${getUtcOffsetMinutes(epochMs, timezone) / 60}`;
}
