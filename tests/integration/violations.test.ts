import { MINUTE_MS, violationRoutes } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { openNotificationSocket } from '../support/notificationSocket';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime } from '../support/testClock';

const server = setUpTestServer();
let manager, driver;

beforeEach(async () => {
  ({ manager, driver } = await server.createFleet());
});

const listViolations = async (state = 'open') => (await manager.send(violationRoutes.list, { query: { state } })).items;
const buildEventAt = (minute, status) => buildDriverEvent(driver, { status, startAt: getTestTime(minute) });

function uploadBreakViolation() {
  server.clock.offsetMs = 481 * MINUTE_MS;
  return uploadEvents(driver, [buildEventAt(0, 'D')], getTestTime(481));
}

async function startPhoneAfter(segments) {
  const phone = await server.startPhone(driver);
  for (const [status, minutes] of segments) await phone.changeStatus(status, minutes);
  return phone;
}

describe('violations', () => {
  it('have the same id on the phone and the server', async () => {
    const phone = await startPhoneAfter([['D', 470]]);
    await phone.setAirplaneMode(true);
    await server.clock.advanceBy(12 * MINUTE_MS);

    await phone.setAirplaneMode(false);

    expect(await listViolations()).toMatchObject([{ id: phone.notifications.at(-1).id, rule: 'break30' }]);
  });

  it('raise no alert for a driver who loses coverage at 10:30 of driving and parks at 10:50', async () => {
    const phone = await startPhoneAfter([
      ['D', 360],
      ['OFF', 30],
      ['D', 270],
    ]);
    await phone.setAirplaneMode(true);
    await server.clock.advanceBy(20 * MINUTE_MS);
    await phone.changeStatus('OFF', 120);
    await server.startPhone(driver);

    await phone.setAirplaneMode(false);

    expect(await server.listNotifications(manager)).toEqual([]);
  });

  it('are not created from the first batch of a backlog that ends in D', async () => {
    server.clock.offsetMs = 900 * MINUTE_MS;

    await uploadEvents(driver, [buildEventAt(0, 'D')], getTestTime(120));
    await uploadEvents(driver, [buildEventAt(120, 'OFF')], getTestTime(900));

    expect(await listViolations()).toEqual([]);
    expect(await listViolations('withdrawn')).toEqual([]);
  });

  it('are withdrawn when a split sleeper pair completes, without a new event', async () => {
    const phone = await startPhoneAfter([
      ['ON', 480],
      ['OFF', 180],
      ['D', 240],
    ]);
    expect(await listViolations()).toMatchObject([{ rule: 'window14' }]);

    await phone.changeStatus('SB', 430);

    expect(await listViolations('withdrawn')).toMatchObject([{ rule: 'window14' }]);
  });

  it('are withdrawn when the pair completes days later', async () => {
    server.clock.offsetMs = 6000 * MINUTE_MS;
    const shift = [buildEventAt(0, 'ON'), buildEventAt(480, 'OFF'), buildEventAt(660, 'D'), buildEventAt(900, 'OFF')];
    await uploadEvents(driver, shift, getTestTime(5400));

    await uploadEvents(driver, [buildEventAt(5400, 'SB')], getTestTime(6000));

    expect(await listViolations('withdrawn')).toMatchObject([{ rule: 'window14' }]);
  });

  it('stay acknowledged when the log changes again', async () => {
    await uploadBreakViolation();
    await manager.send(violationRoutes.acknowledge, { params: (await listViolations())[0], body: {} });

    await uploadEvents(driver, [buildEventAt(481, 'OFF')], getTestTime(481));

    expect(await listViolations('acknowledged')).toHaveLength(1);
  });
});

describe('warnings', () => {
  it('are silent in the sleeper berth', async () => {
    const phone = await startPhoneAfter([
      ['ON', 720],
      ['SB', 70],
    ]);

    expect(phone.notifications).toMatchObject([{ title: '60 minutes left in your shift', isSilent: true }]);
  });

  it('are cancelled by a break', async () => {
    const phone = await startPhoneAfter([
      ['D', 410],
      ['OFF', 30],
      ['D', 60],
    ]);

    expect(phone.notifications).toEqual([]);
  });
});

describe('delivery', () => {
  it("reaches the manager's open socket", async () => {
    const { messages } = await openNotificationSocket(server.baseUrl, manager);

    await uploadBreakViolation();

    await expect.poll(() => messages).toMatchObject([{ title: 'Break violation', path: '/manager/violations' }]);
  });

  it('replays a missed message when the socket opens', async () => {
    await uploadBreakViolation();

    const { messages } = await openNotificationSocket(server.baseUrl, driver);

    await expect.poll(() => messages).toMatchObject([{ path: '/driver/violations' }]);
  });

  it('e-mails a manager whose app has not confirmed receipt in 2 minutes', async () => {
    await uploadBreakViolation();

    await server.runJobs(MINUTE_MS);
    expect(server.listMail(manager.user.email)).toEqual([]);
    await server.runJobs(MINUTE_MS);

    expect(server.listMail(manager.user.email)).toMatchObject([{ subject: 'Dutyline: Break violation' }]);
  });

  it('sends no e-mail after a confirmed receipt', async () => {
    const { messages, sendCommand } = await openNotificationSocket(server.baseUrl, manager);
    await uploadBreakViolation();
    await expect.poll(() => messages).toHaveLength(1);
    sendCommand({ type: 'confirmReceipt', id: messages[0].id });
    await expect.poll(() => server.listNotifications(manager)).toMatchObject([{ isReceived: true }]);

    await server.runJobs(2 * MINUTE_MS);

    expect(server.listMail(manager.user.email)).toEqual([]);
  });

  it('passes the push token and the message to the relay for a closed app', async () => {
    const { socket, sendCommand } = await openNotificationSocket(server.baseUrl, manager);
    sendCommand({ type: 'addPushToken', platform: 'ios', token: 'native-token' });
    await expect.poll(() => server.database.selectFrom('pushTokens').selectAll().execute()).toHaveLength(1);
    socket.terminate();

    await uploadBreakViolation();
    await server.runJobs(MINUTE_MS);

    expect(server.relayedPushes).toMatchObject([
      { platform: 'ios', token: 'native-token', message: { title: 'Break violation' } },
    ]);
  });
});
