import {
  getAppliedRules,
  isHosException,
  joinDetails,
  joinLines,
  listExceptionClaims,
  RULE_SETS,
  type DutyEvent,
  type Interval,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { formatRuleSet } from '../../lib/duty-log/ruleTexts';
import { Notice } from '../common';

/** Everything that made a day's rules differ from the federal property rules. */
export function DayRuleNotices({ events, day }: { events: DutyEvent[]; day: Interval }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useLogSettings();
  const nowMs = useNow();
  const { cycleRules, claimedPeriods, shortHaulShifts, eldExemptions } = getAppliedRules(events, settings, day, nowMs);
  const namedRules = cycleRules.filter(
    ({ cycleRule }) => cycleRules.length > 1 || RULE_SETS[cycleRule].family !== 'property',
  );
  const formatPeriod = ({ startMs, endMs }: Interval): string =>
    joinDetails(
      startMs > day.startMs && t('exemptions.since', { time: formatter.formatTime(startMs) }),
      endMs < day.endMs && endMs <= nowMs && t('rules.until', { time: formatter.formatTime(endMs) }),
    );
  const ruleLines = namedRules.map(({ cycleRule, startMs }) =>
    joinDetails(formatRuleSet(t, cycleRule), formatPeriod({ startMs, endMs: Infinity })),
  );

  return (
    <>
      {ruleLines.length > 0 && <Notice icon="options-outline" text={joinLines(...ruleLines)} />}
      {shortHaulShifts.map(({ startMs, fullLogReason }) => (
        <Notice
          key={startMs}
          tone={fullLogReason ? 'warning' : 'info'}
          text={t(fullLogReason ? `shortHaul.reasons.${fullLogReason}` : 'shortHaul.timeCardDay')}
        />
      ))}
      {claimedPeriods.map((period) => (
        <Notice
          key={period.event.id}
          title={t(`exemptions.${period.exemption}.title`)}
          text={joinDetails(formatPeriod(period), period.event.note)}
        />
      ))}
      {eldExemptions.map((period) => (
        <Notice
          key={period.startMs}
          title={t('exempt.title')}
          text={joinDetails(formatPeriod(period), period.reason)}
        />
      ))}
      {listExceptionClaims(events, settings, day).map(
        ({ id, status, startAt, note }) =>
          isHosException(status) && (
            <Notice
              key={id}
              title={t(`exceptions.${status}.title`)}
              text={joinDetails(formatter.formatDateTime(startAt), note)}
            />
          ),
      )}
    </>
  );
}
