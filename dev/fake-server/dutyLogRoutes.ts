import {
  buildHosInput,
  buildHosLog,
  buildPushMessage,
  canDrive,
  canManage,
  CLOCK_BY_RULE,
  diffViolations,
  driverRoutes,
  dutyLogRoutes,
  evaluateLog,
  findingRoutes,
  getFullName,
  getLogDate,
  getLogSettings,
  MINUTE_MS,
  partitionRecords,
  sumDrivingOverLimitMs,
  summarizeLog,
  validateUploadedEvent,
  type DriverSummary,
  type Finding,
  type LogSettings,
  type User,
  type Violation,
} from '@dutyline/core';
import { formatMessage } from '@dutyline/server/src/locales';
import type { FakeRouter } from './FakeRouter';
import { getRow, listCompanyRows, listDriverRows, type FakeStore } from './FakeStore';

function getDriverSettings(store: FakeStore, user: User): LogSettings {
  return getLogSettings({ user, company: getRow(store.companies, user.companyId) });
}

function summarizeDriver(store: FakeStore, driver: User): DriverSummary {
  return {
    driver,
    lastSyncedAt: null,
    vehicleId: null,
    town: null,
    findingCount: 0,
    ...summarizeLog(listDriverRows(store.events, driver.id), getDriverSettings(store, driver), store.clock.now()),
  };
}

function buildViolationFinding(store: FakeStore, violation: Violation): Finding {
  const { driverId, rule, state, startedAt } = violation;
  const settings = getDriverSettings(store, getRow(store.users, driverId));
  const hosLog = buildHosLog(buildHosInput(listDriverRows(store.events, driverId), settings, store.clock.now()));
  return {
    id: crypto.randomUUID(),
    kind: 'violation',
    driverId,
    vehicleId: null,
    date: getLogDate(Date.parse(startedAt), settings),
    at: startedAt,
    evidence: {
      kind: 'violation',
      rule,
      overMinutes: Math.round(sumDrivingOverLimitMs(hosLog, violation) / MINUTE_MS),
      isAcknowledged: state === 'acknowledged',
      startedWhileStopped: false,
    },
    state: 'open',
    decisions: [],
    remindedAt: null,
  };
}

function updateViolations(store: FakeStore, driver: User, untilAt: string): void {
  const { companyId } = driver;
  const { violations } = evaluateLog(
    listDriverRows(store.events, driver.id),
    getDriverSettings(store, driver),
    Date.parse(untilAt),
  );
  for (const violation of diffViolations(driver.id, listDriverRows(store.violations, driver.id), violations, '')) {
    store.violations.set(violation.id, { ...violation, companyId });
    if (violation.state !== 'open') continue;
    for (const manager of listCompanyRows(store.users, companyId).filter(({ role }) => canManage(role))) {
      const text = formatMessage(manager.language, CLOCK_BY_RULE[violation.rule], { driverName: getFullName(driver) });
      const message = buildPushMessage({
        ...text,
        id: crypto.randomUUID(),
        deduplicationKey: violation.id,
        subject: { kind: 'violation', id: violation.id },
      });
      store.pushGateways.forEach((gateway) => gateway.emitMessage(manager.id, message));
    }
  }
}

export function addDutyLogRoutes(router: FakeRouter, store: FakeStore): void {
  router.addRoute(dutyLogRoutes.uploadEvents, ({ claims, body }) => {
    const vehicleIds = new Set(listCompanyRows(store.vehicles, claims.companyId).map((vehicle) => vehicle.id));
    const context = {
      driverId: claims.role === 'device' ? null : claims.sub,

      vehicleIds,
      nowMs: store.clock.now(),
    };
    const { valid, refused } = partitionRecords(body.events, (record) => validateUploadedEvent(record, context));
    for (const event of valid) if (!store.events.has(event.id)) store.events.set(event.id, event);
    store.revision += 1;
    if (context.driverId) updateViolations(store, getRow(store.users, context.driverId), body.syncWatermarkAt);
    return { acceptedIds: valid.map((event) => event.id), refused };
  });

  router.addRoute(dutyLogRoutes.listEvents, ({ params }) => ({ events: listDriverRows(store.events, params.id) }));

  router.addRoute(findingRoutes.list, ({ claims }) => ({
    items: listCompanyRows(store.violations, claims.companyId)
      .filter(({ state, driverId }) => state !== 'withdrawn' && (claims.role !== 'driver' || driverId === claims.sub))
      .map((violation) => buildViolationFinding(store, violation)),
    nextOffset: null,
  }));

  router.addRoute(driverRoutes.get, ({ params }) => summarizeDriver(store, getRow(store.users, params.id)));

  router.addRoute(driverRoutes.list, ({ claims }) => ({
    items: listCompanyRows(store.users, claims.companyId)
      .filter(({ role }) => canDrive(role))
      .map((driver) => summarizeDriver(store, driver)),
    nextOffset: null,
  }));
}
