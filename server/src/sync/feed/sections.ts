import {
  canDrive,
  DAY_MS,
  EMPTY_FLEET,
  type AccountWithPin,
  type EquipmentState,
  type ManagerAlerts,
  type ServerInfo,
} from '@dutyline/core';
import { getCompany } from '../../accounts/companies/queries';
import { signUserToken } from '../../accounts/credentials/tokens';
import { findUser } from '../../accounts/users/queries';
import { listPairedDevices } from '../../equipment/devices/queries';
import { listDueServices } from '../../equipment/maintenance/queries';
import type { Database } from '../../infrastructure/database/connection';
import { requireRow } from '../../infrastructure/database/refusals';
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
import { listUnreviewedDefects } from '../../safety/dvirs/queries';
import { listSafetyEvents } from '../../safety/safety-events/queries';
import { listSensorStates, NO_READING_AT } from '../../safety/sensors/queries';
import { getSupportChannels } from '../../support/channels';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;

export function renewOldToken(
  dependencies: ServerDependencies,
  { user, tokenIssuedAtMs }: UserCaller,
): string | undefined {
  const isOld = dependencies.clock.now() - tokenIssuedAtMs > TOKEN_RENEWAL_AGE_MS;
  return isOld ? signUserToken(dependencies, user) : undefined;
}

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

/** Reads what belongs to the vehicles of `vehicleIds`, or without it to all of the company's. */
export async function readEquipmentState(
  { database, clock }: ServerDependencies,
  { companyId, user }: UserCaller,
  vehicleIds?: string[],
): Promise<EquipmentState> {
  if (vehicleIds?.length === 0) return EMPTY_FLEET;
  const drives = canDrive(user.role)
    ? await listRecentUnassignedDrives(database, companyId, clock.now(), vehicleIds)
    : [];
  const sensorStates = await listSensorStates(database, companyId, vehicleIds);
  return {
    devices: await listPairedDevices(database, companyId, vehicleIds),
    sensorReadings: sensorStates.filter(({ at }) => at !== NO_READING_AT),
    pendingSensorLimits: sensorStates.filter(({ at }) => at === NO_READING_AT),
    defects: await listUnreviewedDefects(database, companyId, vehicleIds),
    recentUnassignedDrives: drives.filter(({ state }) => state !== 'claimed').map(convertToUnidentifiedDrive),
    claimedDriveIds: drives.filter(({ state }) => state === 'claimed').map(({ id }) => id),
  };
}

export async function readManagerAlerts(
  { database, clock }: ServerDependencies,
  companyId: string,
): Promise<ManagerAlerts> {
  return {
    violations: (await listCompanyViolations(database, companyId, 'open', 0)).items,
    editRequests: await listPendingRequests(database, { companyId }),
    safetyEvents: (await listSafetyEvents(database, { companyId }, { state: 'new' })).items,
    openUnassignedDrives: (await listUnassignedDrives(database, companyId, 'open', 0)).items,
    dueServices: await listDueServices(database, companyId),
    activeMalfunctions: await listActiveMalfunctions(database, companyId, clock.now()),
  };
}
