import { dutyLogRoutes } from '@dutyline/core';
import { buildDutyEvent, TEST_INSTALLATION_ID } from '../../core/src/testing/logBuilders';
import { TEST_START_AT } from './testClock';

export function buildDriverEvent(driver, draft = {}, context = {}) {
  return buildDutyEvent({ startAt: TEST_START_AT, ...draft }, { driver: driver.user, ...context });
}

export function uploadEvents(caller, events, syncWatermarkAt = TEST_START_AT) {
  return caller.send(dutyLogRoutes.uploadEvents, {
    body: { installationId: TEST_INSTALLATION_ID, syncWatermarkAt, events },
  });
}
