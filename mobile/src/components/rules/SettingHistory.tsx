import { getRulesAt, joinDetails, joinLines } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { describeRuleChanges } from '../../lib/duty-log/ruleTexts';
import { ListCard, ListRow } from '../common';

/** Who changed the driver's settings, and when, newest first. */
export function SettingHistory(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useLogSettings();
  const changedPeriods = settings.periods.slice(1).reverse();
  if (changedPeriods.length === 0) return null;
  return (
    <ListCard title={t('rules.history')}>
      {changedPeriods.map(({ startMs, authorName, rules }) => (
        <ListRow
          key={startMs}
          title={joinDetails(formatter.formatFullDateTime(startMs), authorName)}
          detail={joinLines(...describeRuleChanges(t, formatter, getRulesAt(settings, startMs - 1), rules))}
        />
      ))}
    </ListCard>
  );
}
