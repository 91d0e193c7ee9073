import { MINUTE_MS } from '@dutyline/core';
import { expect, it } from 'vitest';
import { createSimulatedAdapters } from '../../dev/stand-ins/createSimulatedAdapters';
import { listPhoneEvents } from '../support/drivingLog';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
const CHICAGO = { lat: 41.88, lon: -87.63, speedMph: 0, heading: null };

/** Returns the event with which a drive starts, after the phone's only fix arrived `ageMs` late. */
async function driveAfterFix(ageMs: number) {
  let deliverFix;
  const phone = server.createPhone(undefined, (simulation, platform) => {
    const adapters = createSimulatedAdapters(simulation, platform);
    return { ...adapters, location: { ...adapters.location, subscribeToFixes: (listener) => (deliverFix = listener) } };
  });
  await phone.start();
  await phone.signIn((await server.createFleet()).driver);
  await phone.pairUnit();
  deliverFix({ ...CHICAGO, atMs: server.clock.now() - ageMs });
  await phone.driveAt(60, 1);
  return (await listPhoneEvents(phone, 'D'))[0];
}

it('uses a fix that arrives at once', async () => {
  expect((await driveAfterFix(0)).lat).toBe(41.88);
});

it('does not use a fix that arrives 20 minutes late', async () => {
  expect((await driveAfterFix(20 * MINUTE_MS)).lat).toBeNull();
});
