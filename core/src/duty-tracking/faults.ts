import { DAY_MS, getDurationMs, MINUTE_MS, type Interval } from '../time';
import { getOperator, isMalfunction, type DutyState, type FaultCode } from './state';
import { emitEvent, getValidFix, type Transition } from './transition';

type OutageCode = keyof DutyState['outages'];

// 49 CFR 395 Appendix A 4.6.1.1, 4.6.1.2 and 4.6.1.4: totals over 24 hours.
const OUTAGE_LIMIT_MS: Record<OutageCode, number> = { P: 30 * MINUTE_MS, E: 30 * MINUTE_MS, L: 60 * MINUTE_MS };

// 4.3.3.1.2
const CODES_SUSPENDED_WHEN_EXEMPT: FaultCode[] = ['3', '4', 'S'];

/** Sets or clears a malfunction or diagnostic, and records the change. */
export function setFault(
  transition: Transition,
  code: FaultCode,
  isActive: boolean,
  atMs: number = transition.nowMs,
): void {
  const { state } = transition;
  const operator = getOperator(state);
  if (state.activeFaults.includes(code) === isActive) return;
  if (isActive && operator.driver?.exemptFlag && CODES_SUSPENDED_WHEN_EXEMPT.includes(code)) return;

  state.activeFaults = isActive ? [...state.activeFaults, code] : state.activeFaults.filter((other) => other !== code);
  const kind = isMalfunction(code) ? 'MALFUNCTION' : 'DIAGNOSTIC';
  emitEvent(transition, operator, isActive ? kind : `${kind}_CLEARED`, atMs, { faultCode: code });
}

function sumOutageMs(outages: Interval[], sinceMs: number): number {
  return outages.reduce((totalMs, { startMs, endMs }) => totalMs + Math.max(0, endMs - Math.max(startMs, sinceMs)), 0);
}

/** Adds or extends an outage. The malfunction is dated at the instant when the 24-hour total reached its limit. */
export function recordOutage(transition: Transition, code: OutageCode, interval: Interval): void {
  const { outages } = transition.state;
  const continuedOutage = outages[code].find(({ endMs }) => endMs >= interval.startMs);
  const outage = { startMs: continuedOutage?.startMs ?? interval.startMs, endMs: interval.endMs };
  const windowStartMs = outage.startMs + OUTAGE_LIMIT_MS[code] - DAY_MS;
  const earlierOutages = outages[code].filter(({ endMs }) => endMs > windowStartMs && endMs < outage.startMs);
  outages[code] = [...earlierOutages, outage];

  const allowedMs = Math.max(0, OUTAGE_LIMIT_MS[code] - sumOutageMs(earlierOutages, windowStartMs));
  if (getDurationMs(outage) >= allowedMs) setFault(transition, code, true, outage.startMs + allowedMs);
}

/** Clears each malfunction whose cause has ended and whose 24-hour total is under its limit again. */
export function clearEndedMalfunctions(transition: Transition): void {
  const { state, nowMs } = transition;
  const isCausePresent = { P: false, E: state.engine.isOn && !state.engine.hasData, L: !getValidFix(state) };
  for (const code of ['P', 'E', 'L'] as const) {
    const isUnderLimit = sumOutageMs(state.outages[code], nowMs - DAY_MS) < OUTAGE_LIMIT_MS[code];
    if (isUnderLimit && !isCausePresent[code]) setFault(transition, code, false);
  }
}
