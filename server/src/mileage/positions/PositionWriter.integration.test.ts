import { positionSchema } from '@dutyline/core';
import { expect, it } from 'vitest';
import { buildDrive, ILLINOIS } from '../../../../tests/support/positions';
import { setUpTestServer } from '../../../../tests/support/setUpTestServer';
import { enqueueJob } from '../../infrastructure/jobs/jobQueue';
import { MILEAGE_JOB_DELAY_MS, updateMileageJob } from '../tracks/jobs';
import { PositionWriter } from './PositionWriter';

const server = setUpTestServer();

it('has a mileage job for a position that arrives just after a postponed job has run', async () => {
  const { vehicle } = await server.createFleet();
  const source = { companyId: vehicle.companyId, driverId: null, isFromTracker: false };
  const [first, second] = buildDrive(vehicle.id, ILLINOIS, 10).map((position) => ({
    ...positionSchema.parse(position),
    ...source,
  }));
  const writer = new PositionWriter(server.dependencies);
  await enqueueJob(server.database, updateMileageJob, {}, { isUnique: true });
  await writer.writePositions([first]);
  await server.runJobs();

  await writer.writePositions([second]);
  await server.runJobs(MILEAGE_JOB_DELAY_MS);

  expect(await server.database.selectFrom('trackCheckpoints').select('lastAt').execute()).toEqual([
    { lastAt: second.at },
  ]);
});
