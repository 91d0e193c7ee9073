import type { ShortHaulShift } from '../duty-log';
import type { EldReport } from '../eld-report';
import { RULE_SETS } from '../hos';
import type { HosExemption } from '../schemas';
import { getRulesAt } from '../settings';
import { listDistinctTexts } from '../text';
import { toTimestamp } from '../time';

/** What has no event type of its own, and so annotates the status that was in effect (49 CFR 395.28(c)). */
export interface Remark {
  startAt: string;
  texts: string[];
}

/** As the output file and the officer's view show them. */
export const EXEMPTION_NAMES: Record<HosExemption, string> = {
  SHORT_HAUL: 'Short haul 395.1(e)(1)',
  AGRICULTURAL: 'Agricultural 395.1(k)',
  CONSTRUCTION_RESTART: '24-hour restart 395.1(m)',
  OILFIELD_RESTART: '24-hour restart 395.1(d)(1)',
  BREAK_EXEMPT: 'Break exemption 395.1(u)/(v)',
  WELL_SERVICE: 'Well service 395.1(d)(2)',
  WELL_WAITING: 'Waiting at well site 395.1(d)(2)',
  EMERGENCY: 'Emergency 390.23',
};

const FULL_LOG_TEXTS = { radius: 'Left the short-haul radius: full log', hours: 'Short haul over 14 hours: full log' };

export function describeShortHaulShift({ fullLogReason }: ShortHaulShift): string {
  return fullLogReason ? FULL_LOG_TEXTS[fullLogReason] : EXEMPTION_NAMES.SHORT_HAUL;
}

/** The header has only the days of the cycle, so any other rule set, and each exemption, is named in a remark. */
export function listRuleRemarks({ appliedRules, settings, interval, nowMs }: EldReport): Remark[] {
  const { cycleRules, claimedPeriods, shortHaulShifts, eldExemptions } = appliedRules;
  const remarks: Remark[] = [];
  const addRemark = (atMs: number, ...texts: string[]): void => {
    if (atMs < interval.endMs && atMs <= nowMs)
      remarks.push({ startAt: toTimestamp(Math.max(atMs, interval.startMs)), texts: listDistinctTexts(texts) });
  };

  for (const { cycleRule, startMs } of cycleRules) {
    const { family, name } = RULE_SETS[cycleRule];
    if (family !== 'property' || cycleRules.length > 1) addRemark(startMs, `Rules: ${name}`);
  }
  for (const { exemption, event, startMs, endMs } of claimedPeriods) {
    const declaration = exemption === 'EMERGENCY' ? getRulesAt(settings, startMs).emergency : null;
    addRemark(startMs, `Start: ${EXEMPTION_NAMES[exemption]}`, event.note, declaration?.reference ?? '');
    addRemark(endMs, `End: ${EXEMPTION_NAMES[exemption]}`);
  }
  for (const shift of shortHaulShifts) addRemark(shift.startMs, describeShortHaulShift(shift));
  for (const { startMs, endMs, reason } of eldExemptions) {
    addRemark(startMs, 'Start: exempt from ELD use', reason);
    if (!getRulesAt(settings, endMs).exemptFlag) addRemark(endMs, 'End: exempt from ELD use');
  }
  return remarks;
}
