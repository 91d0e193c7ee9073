import { dvirRoutes, inviteRoutes, logEditRoutes, maintenanceRoutes, terminalRoutes } from '@dutyline/core';
import { jwtDecode } from 'jwt-decode';
import { buildDutyEvent } from '../../core/src/testing/logBuilders';
import { buildVin } from '../../dev/api/testAccounts';
import { buildDvirReport, buildServiceRecord, buildServiceSchedule } from '../../dev/api/testRecords';
import { startSession } from '../../server/src/accounts/sessions/sessions';
import { uploadEvents } from '../support/eventUploads';
import { buildForeignFile, importLog } from '../support/importFiles';
import { buildIntent } from '../support/logEdits';
import { postReceipt } from '../support/positions';
import { getTestTime, TEST_START_AT } from '../support/testClock';

export const createId = () => crypto.randomUUID();
export const getReceiptFields = (vehicleId) => ({
  vehicleId,
  date: '2027-01-05',
  jurisdiction: 'IL',
  gallons: 100,
  amount: 380,
  seller: 'Fuel stop',
});
export const addReceipt = ({ driver, vehicleId }) => postReceipt(driver, vehicleId, getReceiptFields(vehicleId));
export const addInvite = ({ manager }) => manager.send(inviteRoutes.create, { body: { role: 'driver' } });

let nextUnitNumber = 100_000;

export function buildVehicleFields() {
  const unitNumber = String(nextUnitNumber++);
  return { unitNumber, vin: buildVin(unitNumber), plate: 'P1', baseJurisdiction: 'IL' };
}

export async function addUnassignedDrive({ eld, vehicle }) {
  const drivingPeriodId = createId();
  const events = [
    ['D', -3000],
    ['ON', -2990],
  ].map(([status, minutes]) =>
    buildDutyEvent(
      { status, origin: 'auto', drivingPeriodId, startAt: getTestTime(minutes) },
      { driver: null, vehicle },
    ),
  );
  await uploadEvents(eld, events);
  return { id: drivingPeriodId };
}

export function buildSupportRequest() {
  return {
    id: createId(),
    language: 'en',
    sender: '',
    replyAddress: 'driver@example.com',
    message: 'Help',
    requestedAt: TEST_START_AT,
  };
}

/** Adds a pending request whose proposer is the driver, as that of a reassignment is. */
export async function addOwnRequest({ server, manager, driverId, lastEvent }) {
  const { id } = await manager.send(logEditRoutes.propose, {
    body: { id: createId(), driverId, intent: buildIntent(lastEvent, { status: 'SB' }) },
  });
  await server.database.updateTable('editRequests').set({ proposedBy: driverId }).where('id', '=', id).execute();
  return { id };
}

export async function addDefect({ driver, vehicleId }) {
  const body = buildDvirReport(vehicleId, TEST_START_AT, [{ part: 'mirrors', note: 'Cracked', isUnsafe: false }]);
  return (await driver.send(dvirRoutes.create, { body })).defects[0];
}

export async function addSchedule({ manager, vehicleId }) {
  const body = buildServiceSchedule(vehicleId, { intervalMonths: 12 }, { date: '2026-06-01' });
  await manager.send(maintenanceRoutes.saveSchedule, { body });
  return body;
}

export async function addServiceRecord({ manager, vehicleId }) {
  const body = buildServiceRecord(vehicleId, '2026-06-01');
  await manager.send(maintenanceRoutes.saveRecord, { body });
  return body;
}

export const buildOldLogFile = (driver) => buildForeignFile(driver, ['2026-02-02']);
export const addLogImport = ({ manager, driver }) => importLog(manager, driver, buildOldLogFile(driver));

export async function addTerminal({ manager }) {
  const id = crypto.randomUUID();
  const body = { id, name: id, address: '', timezone: 'America/Denver', dayStartMinute: 720 };
  await manager.send(terminalRoutes.save, { body });
  return body;
}

export async function addSession({ server, driver }) {
  const { token } = await startSession(server.dependencies, driver.user, undefined);
  return { id: jwtDecode(token).sid };
}
