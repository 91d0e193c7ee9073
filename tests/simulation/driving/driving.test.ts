import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { TestServer } from '../../support/TestServer';
import { SIMULATION_SEEDS } from '../SeededRandom';
import { DRIVING_ACTIONS, restoreOperation } from './drivingActions';
import { DrivingModel } from './DrivingModel';
import {
  listMisplacedMinutes,
  listSpuriousMinutes,
  listUnconfirmedSpecialMinutes,
  measureDriverMiles,
  readCompanyEvents,
  readStatusViews,
} from './invariants';

const ACTION_COUNT = 30;

const server = new TestServer();
beforeAll(async () => void (await server.start()));
afterAll(() => server.stop());

async function runRandomActions(model) {
  for (let index = 0; index < ACTION_COUNT; index += 1) {
    const possibleActions = Object.entries(DRIVING_ACTIONS).filter(([, action]) => action.isPossible?.(model) ?? true);
    const name = model.random.pickKey(Object.fromEntries(possibleActions.map(([key, { weight }]) => [key, weight])));
    model.actionLog.push(`${new Date(server.clock.now()).toISOString().slice(11, 16)} ${name}`);
    await DRIVING_ACTIONS[name].run(model);
    await model.advanceMinutes(1);
  }
  // The run ends in motion, so that the map must show the operator.
  await restoreOperation(model);
  model.truck.simulator.setSpeed(60);
  await model.advanceMinutes(1);
  await model.phone.syncNow();
}

describe.each(SIMULATION_SEEDS)('random driving, seed %i', (seed) => {
  let model, events, views, history;

  beforeAll(async () => {
    server.clock.offsetMs = 0;
    await server.database.deleteFrom('rateLimits').execute();
    model = new DrivingModel(server, seed);
    await model.start();
    await runRandomActions(model);
    views = { ...(await readStatusViews(model)), operator: model.phone.services.dutyTracker.store.getState() };
    await restoreOperation(model);
    events = await readCompanyEvents(model);
    history = `${model.trucks[0].unitModel}: ${model.actionLog.join(', ')}`;
  });

  afterAll(async () => {
    model.stopTrucks();
    await server.stopPhones();
  });

  it('has each minute of motion in exactly one log, or reports the gap', () => {
    expect(listMisplacedMinutes(model, events), history).toEqual([]);
  });

  it('records no other time as automatic driving', () => {
    expect(listSpuriousMinutes(model, events), history).toEqual([]);
  });

  it('keeps PC and YM past no power cycle unconfirmed', () => {
    expect(listUnconfirmedSpecialMinutes(model, events), history).toEqual([]);
  });

  it("has the truck's miles in the daily logs", () => {
    for (const { user } of model.drivers) {
      const { loggedMiles, minMiles, maxMiles } = measureDriverMiles(model, events, user.id);
      expect(loggedMiles, history).toBeGreaterThanOrEqual(minMiles);
      expect(loggedMiles, history).toBeLessThanOrEqual(maxMiles);
    }
  });

  it('has the same statuses on the phone, on the server and in the output file', () => {
    expect(views.serverRows, history).toEqual(views.phoneRows);
    expect(views.fileRows, history).toEqual(views.phoneRows);
  });

  it('shows the manager the operator and their status', () => {
    const { operatorId, operatorStatus } = views.operator;

    expect(views, history).toMatchObject({
      summaryStatus: operatorStatus,
      mapState: { driverId: operatorId, status: operatorStatus },
    });
  });
});
