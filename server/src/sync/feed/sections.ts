import {
  canDrive,
  canManage,
  DRIVING_ROLES,
  EMPTY_FLEET,
  listDistinctTexts,
  NEW_DRIVER_SETTINGS,
  NO_ALERTS,
  toTimestamp,
  UNASSIGNED_HISTORY_MS,
  type AccountWithPin,
  type EquipmentState,
  type ManagerAlerts,
  type ServerInfo,
  type UnassignedDrive,
  type User,
} from '@dutyline/core';
import type { SelectQueryBuilder } from 'kysely';
import { getCompany } from '../../accounts/companies/queries';
import { findUser, listUsers } from '../../accounts/users/queries';
import { countFindingsByKind } from '../../compliance/findings/queries';
import { listPairedDevices } from '../../equipment/devices/queries';
import { listDueServices } from '../../equipment/maintenance/queries';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
import type { Tables } from '../../infrastructure/database/tables';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { listPendingRequests } from '../../logbook/edit-requests/queries';
import { listActiveMalfunctions } from '../../logbook/malfunctions/queries';
import { getSelfTestState } from '../../logbook/transfers/selfTest';
import {
  convertToUnidentifiedDrive,
  listRecentUnassignedDrives,
  listUnassignedDrives,
} from '../../logbook/unassigned-drives/queries';
import { listCompanyViolations } from '../../logbook/violations/queries';
import { countUnreadMessages } from '../../messages/queries';
import { listUnreviewedDefects } from '../../safety/dvirs/queries';
import { listSafetyEvents } from '../../safety/safety-events/queries';
import { listSpeedRequests } from '../../safety/safety-events/speedTraces';
import { listSensorStates, NO_READING_AT } from '../../safety/sensors/queries';
import { getSupportChannels } from '../../support/channels';

/** Reads the user again, because the row from authentication can be older than the revision in the response. */
export async function readAccount(
  database: Database,
  { companyId, user: { id } }: UserCaller,
): Promise<AccountWithPin> {
  const user = requireRow(await findUser(database, companyId, id), `user ${id}`);
  return { user, inspectionPin: user.inspectionPin, company: await getCompany(database, companyId) };
}

export async function readServerInfo(dependencies: ServerDependencies): Promise<ServerInfo> {
  const { failureCount } = await getSelfTestState(dependencies.database);
  return {
    support: getSupportChannels(dependencies),
    eldRegistration: dependencies.regulator?.registration ?? null,
    transferFailureCount: failureCount,
  };
}

/** A driver gets only the driving of the selected truck and of those that their recent log names. */
async function listVisibleDrives(
  { database, clock }: ServerDependencies,
  { companyId, user }: UserCaller,
  vehicleIds: string[] | undefined,
  selectedVehicleId: string | undefined,
): Promise<UnassignedDrive[]> {
  if (!canDrive(user.role)) return [];
  if (canManage(user.role)) return listRecentUnassignedDrives(database, companyId, clock.now(), vehicleIds);
  const recentUses = await selectRecentVehicleIds(database, user.id, clock.now()).distinct().execute();
  const usedIds = listDistinctTexts([selectedVehicleId, ...recentUses.map(({ vehicleId }) => vehicleId)]);
  const requestedIds = vehicleIds ? usedIds.filter((id) => vehicleIds.includes(id)) : usedIds;
  return listRecentUnassignedDrives(database, companyId, clock.now(), requestedIds);
}

export function selectRecentVehicleIds(
  database: Database,
  driverId: string,
  nowMs: number,
): SelectQueryBuilder<Tables, 'dutyEvents', { vehicleId: string | null }> {
  return database
    .selectFrom('dutyEvents')
    .select('vehicleId')
    .where('driverId', '=', driverId)
    .where('startAt', '>', toTimestamp(nowMs - UNASSIGNED_HISTORY_MS));
}

/** A maintenance user gets the drivers' names, which the reports show, and nothing else about them. */
export async function listVisibleDrivers(
  database: Database,
  { companyId, user }: UserCaller,
  userIds?: string[],
): Promise<User[]> {
  const drivers = await listUsers(database, companyId, DRIVING_ROLES, userIds);
  if (user.accessLevel !== 'maintenance') return drivers;
  return drivers.map(({ id, role, firstName, lastName, eldUsername, language, active, accessLevel }) => ({
    ...NEW_DRIVER_SETTINGS,
    id,
    companyId,
    role,
    firstName,
    lastName,
    eldUsername,
    language,
    active,
    accessLevel,
    email: '',
    supportUsername: null,
    licenseNumber: null,
    licenseState: null,
  }));
}

/** Reads what belongs to the vehicles of `vehicleIds`, or without it to all of the company's. */
export async function readEquipmentState(
  dependencies: ServerDependencies,
  caller: UserCaller,
  vehicleIds?: string[],
  selectedVehicleId?: string,
): Promise<EquipmentState> {
  if (vehicleIds?.length === 0) return EMPTY_FLEET;
  const { database } = dependencies;
  const { companyId } = caller;
  const drives = await listVisibleDrives(dependencies, caller, vehicleIds, selectedVehicleId);
  const sensorStates = await listSensorStates(database, companyId, vehicleIds);
  return {
    devices: await listPairedDevices(database, companyId, vehicleIds),
    sensorReadings: sensorStates.filter(({ at }) => at !== NO_READING_AT),
    pendingSensorLimits: sensorStates.filter(({ at }) => at === NO_READING_AT),
    defects: await listUnreviewedDefects(database, companyId, vehicleIds),
    recentUnassignedDrives: drives.filter(({ state }) => state !== 'claimed').map(convertToUnidentifiedDrive),
    speedRequests: canDrive(caller.user.role)
      ? await listSpeedRequests(database, companyId, dependencies.clock.now(), vehicleIds)
      : [],
    claimedDriveIds: drives.filter(({ state }) => state === 'claimed').map(({ id }) => id),
  };
}

export async function readManagerAlerts(
  { database, clock }: ServerDependencies,
  { companyId, user }: UserCaller,
): Promise<ManagerAlerts> {
  const dueServices = await listDueServices(database, companyId);
  if (user.accessLevel === 'maintenance') return { ...NO_ALERTS, dueServices };
  return {
    violations: (await listCompanyViolations(database, companyId, 'open', 0)).items,
    editRequests: await listPendingRequests(database, { companyId }),
    safetyEvents: (await listSafetyEvents(database, { companyId }, { state: 'new' })).items,
    openUnassignedDrives: (await listUnassignedDrives(database, companyId, 'open', 0)).items,
    dueServices,
    findingCounts: await countFindingsByKind(database, companyId),
    unreadMessageCount: await countUnreadMessages(database, user),
    activeMalfunctions: await listActiveMalfunctions(database, companyId, clock.now()),
  };
}
