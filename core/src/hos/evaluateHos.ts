import { listRecapDays } from './cycleUsage';
import { findViolations } from './findViolations';
import { buildHosLog } from './hosLog';
import type { HosInput, HosResult } from './types';
import { getHosState } from './usage';

/** Applies the hours-of-service rules to a log. Each instant is judged by the rule set and the exemptions of that time. */
export function evaluateHos(input: HosInput): HosResult {
  const log = buildHosLog(input);
  const state = getHosState(log);
  return { ...state, violations: findViolations(log), recap: listRecapDays(log, state.usage) };
}
