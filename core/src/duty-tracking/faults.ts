import { sumBy } from '../collections';
import { DIAGNOSTIC, isMalfunction, MALFUNCTION, type FaultCode } from '../eld-fields';
import { DAY_MS, getDurationMs, getOverlapMs, MINUTE_MS, type Interval } from '../time';
import type { EngineState, OutageCode } from './engineState';
import { getOperator, type DutyProfile } from './state';
import { emitEvent, type Transition } from './transition';

// 49 CFR 395 Appendix A 4.6.1.1, 4.6.1.2 and 4.6.1.4: totals over 24 hours.
const OUTAGE_LIMIT_MS: Record<OutageCode, number> = {
  [MALFUNCTION.power]: 30 * MINUTE_MS,
  [MALFUNCTION.engineSync]: 30 * MINUTE_MS,
  [MALFUNCTION.positioning]: 60 * MINUTE_MS,
};

// 4.3.3.1.2: the ELD does not monitor data transfer for an exempt driver.
const CODES_SUSPENDED_WHEN_EXEMPT: FaultCode[] = [DIAGNOSTIC.transfer, MALFUNCTION.transfer];

/** Activates a malfunction or diagnostic of the ELD, and records that, unless it is active already. */
export function raiseFault(transition: Transition, code: FaultCode, atMs: number = transition.nowMs): void {
  const { state } = transition;
  const operator = getOperator(state);
  if (state.activeFaults.includes(code)) return;
  if (operator.driver?.exemptFlag && CODES_SUSPENDED_WHEN_EXEMPT.includes(code)) return;

  state.activeFaults = [...state.activeFaults, code];
  const status = isMalfunction(code) ? 'MALFUNCTION' : 'DIAGNOSTIC';
  emitEvent(transition, operator, status, atMs, { faultCode: code });
}

export function clearFault(transition: Transition, code: FaultCode): void {
  const { state, nowMs } = transition;
  if (!state.activeFaults.includes(code)) return;

  state.activeFaults = state.activeFaults.filter((activeCode) => activeCode !== code);
  const status = isMalfunction(code) ? 'MALFUNCTION_CLEARED' : 'DIAGNOSTIC_CLEARED';
  emitEvent(transition, getOperator(state), status, nowMs, { faultCode: code });
}

/** Unlike the other faults, the missing data diagnostic belongs to one driver. */
export function raiseMissingData(transition: Transition, profile: DutyProfile): void {
  if (!profile.driver || profile.driver.exemptFlag || profile.hasMissingData) return;
  profile.hasMissingData = true;
  emitEvent(transition, profile, 'DIAGNOSTIC', transition.nowMs, { faultCode: DIAGNOSTIC.missingData });
}

export function clearMissingData(transition: Transition, profile: DutyProfile): void {
  if (!profile.driver || !profile.hasMissingData) return;
  profile.hasMissingData = false;
  emitEvent(transition, profile, 'DIAGNOSTIC_CLEARED', transition.nowMs, { faultCode: DIAGNOSTIC.missingData });
}

function sumOutageMs(outages: Interval[], sinceMs: number): number {
  return sumBy(outages, (outage) => getOverlapMs(outage, { startMs: sinceMs, endMs: Infinity }));
}

/** Adds or extends an outage. Returns the instant at which the 24-hour total reached its limit, if it has. */
export function addOutage({ outages }: EngineState, code: OutageCode, interval: Interval): number | null {
  const continuedOutage = outages[code].find(({ endMs }) => endMs >= interval.startMs);
  const outage = { startMs: continuedOutage?.startMs ?? interval.startMs, endMs: interval.endMs };
  const windowStartMs = outage.startMs + OUTAGE_LIMIT_MS[code] - DAY_MS;
  const earlierOutages = outages[code].filter(({ endMs }) => endMs > windowStartMs && endMs < outage.startMs);
  outages[code] = [...earlierOutages, outage];

  const allowedMs = Math.max(0, OUTAGE_LIMIT_MS[code] - sumOutageMs(earlierOutages, windowStartMs));
  return getDurationMs(outage) >= allowedMs ? outage.startMs + allowedMs : null;
}

/** Counts the time since the last sample as an outage, and sets the malfunction when the total reaches its limit. */
export function continueOutage(transition: Transition, code: OutageCode): void {
  const { engine } = transition.state;
  const limitReachedMs = addOutage(engine, code, { startMs: engine.lastSampleMs, endMs: transition.nowMs });
  if (limitReachedMs !== null) raiseFault(transition, code, limitReachedMs);
}

/** Returns the largest 24-hour total of any vehicle, so that choosing another truck clears nothing. */
function getOutageTotalMs({ state, nowMs }: Transition, code: OutageCode): number {
  const engines = [state.engine, ...state.otherEngines.map(({ engine }) => engine)];
  return Math.max(...engines.map(({ outages }) => sumOutageMs(outages[code], nowMs - DAY_MS)));
}

/** Clears each fault whose cause has ended and whose 24-hour total is under its limit again. */
export function clearEndedFaults(transition: Transition): void {
  for (const code of [MALFUNCTION.power, MALFUNCTION.engineSync]) {
    if (getOutageTotalMs(transition, code) < OUTAGE_LIMIT_MS[code]) clearFault(transition, code);
  }

  const isGapUnsettled = transition.state.engine.gaps.some((gap) => (gap.end ? !gap.isReviewed : gap.isOutage));
  if (!isGapUnsettled && getOutageTotalMs(transition, MALFUNCTION.power) === 0)
    clearFault(transition, DIAGNOSTIC.power);
}
