import { editIntentSchema, listDatesToCertifyFirst, parseOrRefuse, SECOND_MS } from '@dutyline/core';
import { certifyDates } from '../../mobile/src/lib/duty-tracking/driverActions';
import { saveReceipt } from '../../mobile/src/lib/ifta/saveReceipt';
import { readEditRequests } from '../../mobile/src/lib/log-edits/readEditRequests';
import { answerEditRequest, editLog } from '../../mobile/src/lib/log-edits/recordLogEdit';
import { buildIntent, proposeEdit } from '../support/logEdits';
import { buildReceiptFields, saveInspection } from '../support/phoneActions';

export const ACTION_WEIGHTS = {
  changeStatus: 40,
  driveTruck: 6,
  editStatus: 12,
  receiveProposal: 8,
  answerRequest: 10,
  saveInspection: 4,
  addReceipt: 4,
  toggleAirplaneMode: 10,
  restartApp: 6,
};

const STATUSES = ['OFF', 'SB', 'D', 'ON'];

/** Picks one of the last statuses of `timeline`, and another status for its time. */
function pickChange(timeline, random) {
  const index = Math.max(0, timeline.length - 1 - random.nextInteger(6));
  return [timeline[index], { status: random.pickElement(STATUSES), endAt: timeline[index + 1]?.startAt ?? null }];
}

export const DRIVER_ACTIONS = {
  changeStatus: ({ phone, random }) => phone.changeStatus(random.pickElement(STATUSES)),

  async driveTruck({ phone, server }) {
    phone.simulation.truck.setSpeed(60);
    for (let tickIndex = 0; tickIndex < 6; tickIndex += 1) {
      server.clock.offsetMs += 25 * SECOND_MS;
      await phone.simulation.clock.emitTick();
    }
    phone.simulation.truck.stopEngine();
    server.clock.offsetMs += 5 * SECOND_MS;
    await phone.simulation.clock.emitTick();
  },

  async editStatus({ phone, random }) {
    const intent = buildIntent(...pickChange(await phone.readTimeline(), random));
    await editLog(phone.services, phone.account, parseOrRefuse(editIntentSchema, intent));
  },

  receiveProposal: async ({ server, manager, driver, random }) =>
    proposeEdit(manager, ...pickChange(await server.readTimeline(manager, driver), random)),

  async answerRequest({ phone, driver, random }) {
    const { services, account } = phone;
    const request = (await readEditRequests(services.database, driver.user.id)).find(
      ({ state }) => state === 'pending',
    );
    if (!request) return;
    await certifyDates(
      services,
      account,
      listDatesToCertifyFirst((await phone.readLog()).events, request, account.company.timezone),
    );
    await answerEditRequest(services, account, request, random.pickElement([true, true, false]));
  },

  saveInspection: ({ phone, vehicle }) => saveInspection(phone, vehicle.id),

  addReceipt: ({ phone, driver, vehicle }) =>
    saveReceipt(phone.services, driver.user.id, buildReceiptFields(vehicle.id)),

  toggleAirplaneMode: ({ phone }) => phone.setAirplaneMode(!phone.simulation.store.getState().isAirplaneMode),
  restartApp: ({ phone }) => phone.kill(),
};
