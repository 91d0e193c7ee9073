import { sumBy } from '../collections';
import { MALFUNCTION } from '../eld-fields';
import { correctTime, isTimingMalfunction, type ClockCorrection } from '../time';
import { applyDeadlines } from './applyDeadlines';
import { stopExpectingData } from './dataGaps';
import { raiseFault } from './faults';
import type { DutyState, PendingEvent } from './state';
import { changeStatus } from './statusRules';
import type { Transition } from './transition';

/**
 * Handles a correction that no reboot explains, which leaves the recorded events at their times. The present statuses
 * are recorded again, so that driving does not span the jump and a status that is now in the future is not lost.
 */
function applyClockJump(transition: Transition, jumpMs: number): void {
  const atMs = Math.min(transition.nowMs, transition.nowMs - jumpMs);
  stopExpectingData(transition);
  for (const profile of transition.state.profiles) {
    const { status, isStatusRecordedHere } = profile;
    if (status && isStatusRecordedHere) changeStatus(transition, profile, status === 'D' ? 'ON' : status, atMs);
  }
}

/** Converts the times in `state` after the clock was corrected to `nowMs`, and records the timing malfunction. */
export function correctDutyState(
  state: DutyState,
  correction: ClockCorrection,
  context: Pick<Transition, 'nowMs' | 'createId'>,
): { state: DutyState; events: PendingEvent[] } {
  const correctField = (name: string, value: unknown): unknown =>
    name.endsWith('Ms') && typeof value === 'number' ? Math.min(correctTime(value, correction), context.nowMs) : value;
  const transition: Transition = { ...context, state: JSON.parse(JSON.stringify(state), correctField), events: [] };

  const jumpMs = correction.correctionMs - sumBy(correction.gaps, ({ changeMs }) => changeMs);
  if (jumpMs !== 0) applyClockJump(transition, jumpMs);
  applyDeadlines(transition);
  if (isTimingMalfunction(correction)) raiseFault(transition, MALFUNCTION.timing);
  return { state: transition.state, events: transition.events };
}
