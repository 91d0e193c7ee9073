import { createHash } from 'node:crypto';
import { companyRoutes, dvirRoutes, findingRoutes, getFullName } from '@dutyline/core';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { addDriver, addVehicle } from '../../dev/api/testAccounts';
import { buildDvirReport } from '../../dev/api/testRecords';
import { simulateDashcam } from '../../dev/simulators/simulateDashcam';
import { proposeEdit } from '../support/logEdits';
import { addDocument, listFindings, uploadPhoto, uploadStatuses } from '../support/officeRecords';
import { saveInspection } from '../support/phoneActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime, TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
const RANGE = 'firstDate=2027-01-01&lastDate=2027-01-08';
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

const requestFile = (path, signal?) =>
  fetch(server.baseUrl + path, { headers: { authorization: `Bearer ${manager.token}` }, signal });

async function downloadArchive(path = `/audit-archive?${RANGE}`) {
  const files = unzipSync(new Uint8Array(await (await requestFile(path)).arrayBuffer()));
  const paths = Object.keys(files);
  return { files, paths, readText: (pattern) => strFromU8(files[paths.find((name) => pattern.test(name))]) };
}

describe('the audit archive', () => {
  beforeEach(() =>
    uploadStatuses(driver, vehicle, [
      [-600, 'D'],
      [-60, 'OFF', { note: '<b>Home</b>' }],
    ]),
  );

  it('has a correct digest of every other file', async () => {
    await addDocument(driver, driver, { photoKeys: [await uploadPhoto(driver)] });

    const { files, paths, readText } = await downloadArchive();

    const expectedLines = paths
      .filter((path) => path !== 'SHA256SUMS')
      .map((path) => `${createHash('sha256').update(files[path]).digest('hex')}  ${path}\n`);
    expect(readText(/SHA256SUMS/)).toBe(expectedLines.join(''));
  });

  it("has the driver's output file", async () => {
    const expectedFile = await (await requestFile(`/drivers/${driver.user.id}/output-file?${RANGE}`)).text();

    expect((await downloadArchive()).readText(/^drivers.*csv/)).toBe(expectedFile);
  });

  it("prints a driver's note as text", async () => {
    expect((await downloadArchive()).readText(/logs-2027-01.html/)).toContain('&lt;b&gt;Home&lt;/b&gt;');
  });

  it('prints an inspection with its repair', async () => {
    const { defects } = await driver.send(dvirRoutes.create, {
      body: buildDvirReport(vehicle.id, TEST_START_AT, [{ part: 'horn', note: 'Silent', isUnsafe: false }]),
    });
    await manager.send(dvirRoutes.signOff, { params: defects[0], body: { state: 'repaired', note: 'New relay' } });

    expect((await downloadArchive()).readText(/inspections-1.html/)).toMatch(/Silent.*New relay/);
  });

  it('lists a violation with its minutes and its review', async () => {
    const [{ id }] = await listFindings(manager, { kind: 'violation' });
    await manager.send(findingRoutes.decide, { body: { findingIds: [id], state: 'reviewed', note: '=Retrained' } });

    expect((await downloadArchive()).readText(/violations.csv/)).toMatch(
      /No 30-minute break,60,open,reviewed,.*,'=Retrained/,
    );
  });

  it('lists a setting change with both values', async () => {
    await manager.send(companyRoutes.updateUser, { params: driver.user, body: { allowsYardMoves: false } });

    expect(await (await requestFile(`/audit-reports/setting-changes?${RANGE}`)).text()).toContain(
      'allowsYardMoves,true,false',
    );
  });

  it("lists a manager's proposal", async () => {
    await proposeEdit(manager, (await server.readTimeline(driver)).at(-1), { status: 'SB' });

    expect(await (await requestFile(`/audit-reports/edits?${RANGE}`)).text()).toContain(
      `pending_edit,${getFullName(manager.user)}`,
    );
  });

  it('names a photo that never arrived', async () => {
    await addDocument(driver, driver);

    expect((await downloadArchive()).readText(/index.html/)).toContain('Missing');
  });

  it('leaves out the drivers who did not use the chosen truck', async () => {
    const otherDriver = await addDriver(manager, { lastName: 'Other' });
    await uploadStatuses(otherDriver, await addVehicle(manager, { unitNumber: '9' }), [[-60, 'ON']]);

    const { paths } = await downloadArchive(`/audit-archive?${RANGE}&vehicleIds=${vehicle.id}`);

    expect(paths.filter((path) => path.endsWith('logs-2027-01.html'))).toEqual([
      `drivers/${driver.user.eldUsername}/logs-2027-01.html`,
    ]);
  });

  it('does not count cancelled downloads against its limit', async () => {
    for (let index = 0; index < 3; index += 1) {
      const cancellation = new AbortController();
      await requestFile(`/audit-archive?${RANGE}`, cancellation.signal);
      cancellation.abort();
    }

    await vi.waitFor(async () => expect((await downloadArchive()).paths).toContain('index.html'));
  });
});

describe("a collision's archive", () => {
  async function driveBySeconds(phone, speedMph, secondCount) {
    for (let second = 0; second < secondCount; second += 1) await phone.driveAt(speedMph, 1 / 60);
  }

  async function downloadIncident() {
    const phone = await server.startPhone(driver);
    await phone.pairUnit();
    await saveInspection(phone, vehicle.id);
    await phone.setAirplaneMode(true);
    await driveBySeconds(phone, 60, 120);
    const { id } = await simulateDashcam(manager, { vehicleId: vehicle.id, type: 'collision', at: getTestTime(2) });
    await driveBySeconds(phone, 0, 60);
    await phone.restart();
    await phone.setAirplaneMode(false);
    await phone.waitMinutes(1);
    await phone.syncNow();
    return downloadArchive(`/safety-events/${id}/archive`);
  }

  it("has each second's speed from a phone that was offline and restarted", async () => {
    const speeds = (await downloadIncident())
      .readText(/speed.csv/)
      .trim()
      .split('\r\n')
      .slice(1)
      .map((line) => Math.round(Number(line.split(',')[2])));

    expect(speeds).toHaveLength(61);
    expect(speeds[0]).toBe(60);
    expect(speeds.at(-1)).toBe(0);
  });

  it('has the clip, the route, the logs and the last inspection', async () => {
    const expectedPaths = [/^clip.*mp4/, /route.csv/, /logs-2027-01.html/, /last-inspection.html/].map((pattern) =>
      expect.stringMatching(pattern),
    );

    expect((await downloadIncident()).paths).toEqual(expect.arrayContaining(expectedPaths));
  });
});
