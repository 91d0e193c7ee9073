import { dutyLogRoutes, splitIntoChunks } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { changeDriverLog } from '../../server/src/logbook/duty-log/changeDriverLog';
import { insertEvents } from '../../server/src/logbook/duty-log/eventQueries';
import { buildDriverEvent, uploadEvents } from '../support/eventUploads';
import { proposeEdit } from '../support/logEdits';
import { setUpTestServer } from '../support/setUpTestServer';
import { getTestTime } from '../support/testClock';

const server = setUpTestServer();
let manager, driver;

beforeEach(async () => {
  ({ manager, driver } = await server.createFleet());
});

/** Stores `event` without the validation of an upload, as an earlier version could have. */
function storeEvent(event) {
  return changeDriverLog(server.dependencies, driver.user.id, ({ transaction, company, revision }) =>
    insertEvents(transaction, company.id, revision, [event]),
  );
}

const pullLog = () => driver.send(dutyLogRoutes.pullChanges, { query: { afterRevision: 0 } });

it('gives a stored event the default of a field that it lacks', async () => {
  await storeEvent({ ...buildDriverEvent(driver), coDriverName: undefined });

  expect((await pullLog()).events).toMatchObject([{ coDriverName: '' }]);
});

it('returns a stored event whose note is longer than an upload may have', async () => {
  const note = 'n'.repeat(200);
  await storeEvent(buildDriverEvent(driver, { note }));

  expect((await pullLog()).events).toMatchObject([{ note }]);
});

it('refuses a proposal over 510 statuses', async () => {
  const events = Array.from({ length: 510 }, (_, seq) =>
    buildDriverEvent(driver, { seq, status: seq % 2 === 0 ? 'ON' : 'OFF', startAt: getTestTime(seq - 600) }),
  );
  for (const batch of splitIntoChunks(events, 500)) await uploadEvents(driver, batch);

  await expect(proposeEdit(manager, events[0], { status: 'SB', endAt: events.at(-1).startAt })).rejects.toMatchObject({
    code: 'edit_too_large',
  });
});
