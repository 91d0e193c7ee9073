import {
  companyRoutes,
  iftaRoutes,
  safetyRoutes,
  sensorRoutes,
  toTimestamp,
  transferRoutes,
  violationRoutes,
} from '@dutyline/core';
import { addDriver, addVehicle, pairDevice, registerCompany } from '../../dev/api/testAccounts';
import { simulateDashcam } from '../../dev/simulators/simulateDashcam';
import { pairSimulatedUnit } from '../../dev/stand-ins/pairSimulatedUnit';
import { certifyDates, changeEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
import { createDraft, dvirFormSchema, saveDvir } from '../../mobile/src/lib/dvir/dvirDraft';
import { saveReceipt } from '../../mobile/src/lib/ifta/saveReceipt';
import { requestTransfer } from '../../mobile/src/lib/inspection/inspectionActions';
import { editLog } from '../../mobile/src/lib/log-edits/recordLogEdit';
import { enqueueRecord } from '../../mobile/src/lib/records/queueRows';
import { buildIntent, proposeEdit } from '../support/logEdits';
import { takePhoto } from '../support/phoneActions';
import { buildDrive, ILLINOIS, INDIANA, postPositions, postReceipt } from '../support/positions';
import { DRIVER_EMAIL, MANAGER_EMAIL } from './readRecords';

async function fileQuarter(manager, vehicleId) {
  await postPositions(manager, [
    ...buildDrive(vehicleId, ILLINOIS, 30, { odometer: 120_418 }),
    ...buildDrive(vehicleId, INDIANA, 20, { startAt: '2026-08-05T12:00:00Z', odometer: 120_448 }),
  ]);
  await postReceipt(manager, vehicleId, { gallons: 10, amount: 38 });
  const adjustment = { kind: 'exemption', date: '2026-08-05', jurisdiction: 'IN', miles: 5, reason: 'Private road' };
  await manager.send(iftaRoutes.addAdjustment, { body: { ...adjustment, id: crypto.randomUUID(), vehicleId } });
  const rate = { effectiveFrom: '2026-07-01', ratePerGallon: 0.6, surchargePerGallon: 0 };
  await manager.send(iftaRoutes.saveRate, { body: { ...rate, jurisdiction: 'IN', fuelType: 'diesel' } });
  await manager.send(iftaRoutes.file, { body: { quarter: '2026-Q3' } });
}

async function driveAndPark(phone) {
  await phone.driveAt(60, 12);
  await phone.driveAt(0, 7);
  phone.simulation.truck.stopEngine();
  await phone.waitMinutes(1);
}

/** Queues the records that only a screen or a sensor creates. */
async function enqueueOtherRecords({ phone, manager, driver, vehicle, sensor }) {
  const at = toTimestamp(phone.services.clock.now());
  const [violation] = (await manager.send(violationRoutes.list, { query: {} })).items;
  const [safetyEvent] = (await manager.send(safetyRoutes.list, { query: { type: 'phone' } })).items;
  const location = { lat: 39, lon: -88.5, speedMph: 40 };
  const message = { language: 'en', sender: 'Maria Rivera', replyAddress: DRIVER_EMAIL, message: 'Please call me' };
  const payloadByKind = {
    watermark: null,
    acknowledgement: { ...violation, state: 'acknowledged' },
    safetyEvent: { ...safetyEvent, driverComment: `Comment of ${at}` },
    safetyReport: {
      ...location,
      id: crypto.randomUUID(),
      vehicleId: vehicle.id,
      type: 'harsh_brake',
      at,
      clipKey: null,
    },
    sensorReading: { deviceId: sensor.id, kind: 'temp', at, value: 4 },
    supportRequest: { ...message, id: crypto.randomUUID(), requestedAt: at, state: 'received' },
  };
  for (const [kind, payload] of Object.entries(payloadByKind)) {
    const recordId = payload?.id ?? crypto.randomUUID();
    await phone.services.database.runTransaction((transaction) =>
      enqueueRecord(transaction, { kind, ownerId: driver.user.id, recordId, occurredAt: at, payload }),
    );
  }
}

async function recordEveryKind(context, language) {
  const { phone, driver, vehicle } = context;
  const { services } = phone;
  await pairSimulatedUnit(services, phone.simulation);
  await phone.changeStatus('ON', 5, 'Pre-trip');
  await phone.changeStatus('OFF', 5);
  await driveAndPark(phone);

  const [restEvent, drivingEvent] = (await phone.readTimeline()).slice(-3);
  await editLog(services, phone.account, buildIntent(restEvent, { status: 'SB', endAt: drivingEvent.startAt }));

  const draft = createDraft(services.dutyTracker.getState(), 'post', vehicle.id);
  draft.items[3] = { ...draft.items[3], ok: false, note: 'Marker light is out' };
  draft.photoKeys = [await takePhoto(phone)];
  await saveDvir(services, phone.account, dvirFormSchema.parse(draft), [], 'M1 1L9 9');

  const purchase = { date: '2027-01-09', jurisdiction: 'IL', gallons: 2.5, amount: 9.5, fuelType: 'diesel' };
  await saveReceipt(services, driver.user.id, { ...purchase, vehicleId: vehicle.id, seller: '', photoKey: null });
  await requestTransfer(services, phone.account, { method: 'web', commentKey: 'Roadside' });
  await services.languageSetting.changeLanguage(language);
  await enqueueOtherRecords(context);
  await phone.changeStatus('OFF');
}

/** Records two days of one truck. Returns its phone, which is offline with a record of every kind in its queue. */
export async function recordHistory(server) {
  const manager = await registerCompany(server.httpClient, {}, { email: MANAGER_EMAIL });
  await manager.send(companyRoutes.update, { body: { allowsPersonalConveyance: true } });
  const driver = await addDriver(manager, { email: DRIVER_EMAIL });
  const vehicle = await addVehicle(manager);
  const sensor = await pairDevice(manager, vehicle.id, { type: 'sensor', serial: 'REEFER-1', name: 'Reefer' });
  await fileQuarter(manager, vehicle.id);

  const phone = await server.startPhone(driver);
  await phone.pairUnit();
  await phone.services.session.signOut(driver.user.id);
  await driveAndPark(phone);
  await phone.signIn(driver);
  const load = { trailerNumbers: 'T5301', shippingDocument: 'BOL 7741' };
  await changeEquipment(phone.services, phone.account, { ...load, vehicleId: vehicle.id });
  await phone.driveAt(60, 3);
  await simulateDashcam(manager, { vehicleId: vehicle.id, type: 'phone', at: toTimestamp(server.clock.now()) });
  await driveAndPark(phone);

  // Manual driving past the 8-hour and the 11-hour limit gives two violations.
  phone.setUnitInRange(false);
  phone.simulation.store.setState({ hasGpsSignal: false });
  await phone.waitMinutes(1);
  await phone.changeStatus('D', 11 * 60);
  await phone.changeStatus('PC', 10, 'To the motel');
  await phone.changeStatus('OFF', 11 * 60);
  phone.setUnitInRange(true);
  phone.simulation.store.setState({ hasGpsSignal: true });
  await certifyDates(phone.services, phone.account, ['2027-01-08']);

  const context = { phone, manager, driver, vehicle, sensor };
  await recordEveryKind(context, 'es');
  await phone.syncNow();
  const [personalEvent, restEvent] = (await phone.readTimeline()).slice(3);
  await proposeEdit(manager, personalEvent, { status: 'ON', endAt: restEvent.startAt });
  await manager.send(transferRoutes.create, {
    body: { driverId: driver.user.id, method: 'email', commentKey: 'Audit' },
  });
  await manager.send(sensorRoutes.setThresholds, {
    params: { id: sensor.id, kind: 'temp' },
    body: { minimum: -10, maximum: 10 },
  });
  await phone.syncNow();

  await phone.setAirplaneMode(true);
  await phone.waitMinutes(5);
  await recordEveryKind(context, 'fr');
  return phone;
}
