import { constants } from 'node:zlib';
import {
  canDrive,
  canManage,
  DAY_MS,
  DRIVING_ROLES,
  snapshotRoute,
  snapshotSchema,
  toTimestamp,
  type Snapshot,
} from '@dutyline/core';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import { signUserToken } from '../auth/tokens';
import { getCompany } from '../companies/queries';
import type { ServerDependencies } from '../dependencies';
import { listPairedDevices } from '../devices/queries';
import { listUnreviewedDefects } from '../dvirs/queries';
import { registerRoute } from '../http/registerRoute';
import { listPendingRequests } from '../log-edits/editRequests';
import { getSelfTestState } from '../regulator/selfTest';
import { listSafetyEvents } from '../safety-events/queries';
import { listSensorStates } from '../sensors/queries';
import { getSupportChannels } from '../support/routes';
import { listRecentUnassignedDrives, listUnassignedDrives } from '../unassigned-drives/queries';
import { listUsers } from '../users/queries';
import { listVehicles } from '../vehicles/queries';
import { listCompanyViolations } from '../violations/queries';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;

async function readDriverFields(
  { database, clock }: ServerDependencies,
  companyId: string,
): Promise<Partial<Snapshot>> {
  const drives = await listRecentUnassignedDrives(database, companyId, clock.now());
  return {
    transferFailureCount: (await getSelfTestState(database)).failureCount,
    recentUnassignedDrives: drives.filter(({ state }) => state !== 'claimed'),
    claimedDriveIds: drives.filter(({ state }) => state === 'claimed').map(({ id }) => id),
  };
}

async function readManagerFields({ database }: ServerDependencies, companyId: string): Promise<Partial<Snapshot>> {
  return {
    drivers: await listUsers(database, companyId, DRIVING_ROLES),
    violations: (await listCompanyViolations(database, companyId, 'open', 0)).items,
    editRequests: await listPendingRequests(database, { companyId }),
    safetyEvents: (await listSafetyEvents(database, { companyId, state: 'new' })).items,
    openUnassignedDrives: (await listUnassignedDrives(database, companyId, 'open', 0)).items,
  };
}

function serveSnapshot(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  registerRoute(app, snapshotRoute, async ({ caller: { user, companyId, tokenIssuedAtMs } }) => ({
    ...snapshotSchema.parse({ user, company: await getCompany(database, companyId), vehicles: [], drivers: [user] }),
    vehicles: await listVehicles(database, companyId),
    devices: await listPairedDevices(database, companyId),
    sensorReadings: await listSensorStates(database, companyId),
    defects: await listUnreviewedDefects(database, companyId),
    ...(canDrive(user.role) && (await readDriverFields(dependencies, companyId))),
    ...(canManage(user.role) && (await readManagerFields(dependencies, companyId))),
    eldRegistration: dependencies.regulator?.registration ?? null,
    inspectionPin: user.inspectionPin,
    support: getSupportChannels(dependencies),
    serverTime: toTimestamp(clock.now()),
    renewedToken: clock.now() - tokenIssuedAtMs > TOKEN_RENEWAL_AGE_MS ? signUserToken(dependencies, user) : undefined,
  }));
}

/** Every phone pulls the snapshot once a minute, usually over a cellular link, so this route is compressed. */
export async function registerSnapshotRoute(app: FastifyInstance, dependencies: ServerDependencies): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(compress, { encodings: ['gzip'], zlibOptions: { level: constants.Z_BEST_SPEED } });
    serveSnapshot(scope, dependencies);
  });
}
