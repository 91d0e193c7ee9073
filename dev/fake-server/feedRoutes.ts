import { canDrive, canManage, feedRoute, snapshotRoute, toTimestamp, type Snapshot } from '@dutyline/core';
import type { FakeRouter } from './FakeRouter';
import { getRow, listCompanyRows, listDriverRows, type FakeStore } from './FakeStore';

function buildSnapshot(store: FakeStore, userId: string): Snapshot {
  const user = getRow(store.users, userId);
  const { companyId } = user;
  const companyDrivers = listCompanyRows(store.users, companyId).filter(({ role }) => canDrive(role));
  const openViolations = listCompanyRows(store.violations, companyId).filter(({ state }) => state === 'open');
  return snapshotRoute.response.parse({
    user,
    company: getRow(store.companies, companyId),
    vehicles: listCompanyRows(store.vehicles, companyId),
    drivers: canManage(user.role) ? companyDrivers : [user],
    devices: listCompanyRows(store.devices, companyId),
    pendingSensorLimits: [...store.sensorLimitsByDeviceId.values()],
    defects: listCompanyRows(store.defects, companyId).filter(({ review }) => review === null),
    violations: canManage(user.role) ? openViolations : [],
    inspectionPin: user.inspectionPin,
    serverTime: toTimestamp(store.clock.now()),
    fleetRevision: 0,
  });
}

export function addFeedRoutes(router: FakeRouter, store: FakeStore): void {
  router.addRoute(snapshotRoute, ({ claims }) => buildSnapshot(store, claims.sub));

  // Every page has the whole state.
  router.addRoute(feedRoute, ({ claims, query }) => {
    const snapshot = buildSnapshot(store, claims.sub);
    return {
      account: snapshot,
      fleet: { ...snapshot, equipmentVehicleIds: snapshot.vehicles.map(({ id }) => id) },
      alerts: snapshot,
      serverInfo: snapshot,
      log: {
        events: listDriverRows(store.events, claims.sub),
        violations: listDriverRows(store.violations, claims.sub),
        editRequests: listDriverRows(store.editRequests, claims.sub),
        messages: listDriverRows(store.messages, claims.sub),
      },
      cursor: { fleetRevision: 0, logRevision: store.revision, pulledVehicleId: query.vehicleId },
      hasMore: false,
      serverTime: snapshot.serverTime,
    };
  });
}
