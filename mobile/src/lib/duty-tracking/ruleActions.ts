import {
  buildCycleRuleHistory,
  findExceptionRefusal,
  findExemptionRefusal,
  findOpenClaim,
  findRuleSetRefusal,
  getCycleRuleAt,
  getLogSettings,
  RefusalError,
  type Account,
  type ClaimableExemption,
  type CycleRule,
  type DutyEvent,
  type ErrorCode,
  type EventDraft,
  type HosException,
  type LogSettings,
} from '@dutyline/core';
import type { LocalDatabase } from '../database/LocalDatabase';
import { readRecentLog } from '../duty-log/readDriverLog';
import type { AppClock } from '../time/AppClock';
import type { DutyTracker } from './DutyTracker';

interface RuleDependencies {
  clock: AppClock;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
}

type ClaimDraft = Pick<EventDraft, 'status' | 'claim' | 'note'>;

interface ClaimCheck {
  refusal?: ErrorCode;
  /** True when the log already says it, as after a second tap or on a second phone. */
  isRepeat: boolean;
}

function recordClaim(
  { clock, database, dutyTracker }: RuleDependencies,
  account: Account,
  draft: ClaimDraft,
  checkClaim: (events: DutyEvent[], settings: LogSettings, nowMs: number) => ClaimCheck,
): Promise<void> {
  const driverId = account.user.id;
  return dutyTracker.performStoredAction(async () => {
    const { events } = await database.runTransaction((reader) => readRecentLog(reader, driverId, clock.now()));
    const { refusal, isRepeat } = checkClaim(events, getLogSettings(account), clock.now());
    if (refusal) throw new RefusalError(refusal, `the log or the settings rule out ${draft.claim ?? draft.status}`);
    return { type: 'eventsEntered', driverId, drafts: isRepeat ? [] : [draft] };
  });
}

export function claimException(
  dependencies: RuleDependencies,
  account: Account,
  exception: HosException,
  note: string,
): Promise<void> {
  return recordClaim(dependencies, account, { status: exception, note }, (events, settings, nowMs) => ({
    refusal: findExceptionRefusal(events, exception, settings, nowMs),
    isRepeat: false,
  }));
}

export function switchRuleSet(dependencies: RuleDependencies, account: Account, cycleRule: CycleRule): Promise<void> {
  return recordClaim(
    dependencies,
    account,
    { status: 'RULE_SET_CHANGE', claim: cycleRule },
    (events, settings, nowMs) => ({
      refusal: findRuleSetRefusal(events, cycleRule, settings, nowMs),
      isRepeat: getCycleRuleAt(buildCycleRuleHistory(events, settings), nowMs) === cycleRule,
    }),
  );
}

export function startExemption(
  dependencies: RuleDependencies,
  account: Account,
  exemption: ClaimableExemption,
  note: string,
): Promise<void> {
  return recordClaim(
    dependencies,
    account,
    { status: 'EXEMPTION_START', claim: exemption, note },
    (events, settings, nowMs) => ({
      refusal: findExemptionRefusal(events, exemption, settings, nowMs),
      isRepeat: findOpenClaim(events, settings, exemption, nowMs) !== undefined,
    }),
  );
}

export function endExemption(
  dependencies: RuleDependencies,
  account: Account,
  exemption: ClaimableExemption,
): Promise<void> {
  return recordClaim(
    dependencies,
    account,
    { status: 'EXEMPTION_END', claim: exemption },
    (events, settings, nowMs) => ({
      isRepeat: findOpenClaim(events, settings, exemption, nowMs) === undefined,
    }),
  );
}
