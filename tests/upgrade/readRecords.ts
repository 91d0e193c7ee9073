import { createHash } from 'node:crypto';
import { authRoutes } from '@dutyline/core';
import { TEST_PASSWORD } from '../../dev/api/testAccounts';
import { sendRequest } from '../../mobile/src/api/sendRequest';

export const MANAGER_EMAIL = 'manager@example.com';
export const DRIVER_EMAIL = 'driver@example.com';

const LOG_RANGE = 'firstDate=2027-01-08&lastDate=2027-01-10';

/** Returns the lines of the output file's event list, without its title. */
function extractEventLines(fileText: string) {
  const lines = fileText.split('\r');
  return lines.slice(lines.indexOf('ELD Event List:') + 1, lines.indexOf('ELD Event Annotations or Comments:'));
}

/** Reads every kind of record through the released routes, as the fixture's manager. */
export async function readServerRecords(server) {
  const credentials = { email: MANAGER_EMAIL, password: TEST_PASSWORD };
  const { token } = await sendRequest(server.httpClient, authRoutes.login, { body: credentials });
  const getResponse = async (url: string) => {
    const response = await server.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
    if (response.statusCode !== 200) throw new Error(`${url} returned ${response.statusCode}: ${response.body}`);
    return response;
  };
  const getJson = async (url: string) => (await getResponse(url)).json();

  const { company, drivers, vehicles, devices, sensorReadings } = await getJson('/company/snapshot');
  const driverPath = `/drivers/${drivers[0].id}`;
  const mediaDigests = {};
  for (const { key } of await server.database.selectFrom('media').select('key').execute()) {
    const { rawPayload } = await getResponse(`/media/${key}`);
    mediaDigests[key] = createHash('sha256').update(rawPayload).digest('hex');
  }
  const transfers = (await getJson('/transfers')).items;
  const safetyEvents = (await getJson('/safety-events')).items;
  return {
    fleet: { company, drivers, vehicles, sensorReadings, deviceSerials: devices.map(({ serial }) => serial) },
    events: (await getJson(`${driverPath}/events?${LOG_RANGE}`)).events,
    uncertifiedDates: (await getJson(driverPath)).uncertifiedDates,
    outputFileEventLines: extractEventLines((await getResponse(`${driverPath}/output-file?${LOG_RANGE}`)).body),
    acknowledgedViolations: (await getJson('/violations?state=acknowledged')).items,
    unassignedDrives: (await getJson('/unassigned-drives')).items,
    dvirs: (await getJson('/dvirs')).items,
    transfers: transfers.map(({ id, method, state }) => ({ id, method, state })),
    receipts: (await getJson('/fuel-receipts?quarter=2027-Q1')).items,
    filedReturn: await getJson('/ifta?quarter=2026-Q3'),
    currentReturn: await getJson('/ifta?quarter=2027-Q1'),
    tripMiles: (await getJson('/trips?quarter=2026-Q3')).items.map(({ miles }) => miles),
    latestPositions: (await getJson('/positions/latest')).vehicles.map(({ position }) => position),
    safetyEvents: safetyEvents.map(({ id, type, at, hasClip, driverComment }) => ({
      id,
      type,
      at,
      hasClip,
      driverComment,
    })),
    mediaDigests,
  };
}

/** Reads the log as the phone's screens show it, with its unsent edits applied. */
export async function readPhoneRecords(phone) {
  const { events, syncStateById } = await phone.readLog();
  const { remainingMs } = await phone.evaluateHos();
  return { events, syncStateById, remainingMs };
}
