import { getRulesAt, joinLines, listClaimableExemptions, type DutyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, QueryView, ScreenLayout } from '../../src/components/common';
import { ExemptionCard } from '../../src/components/rules/ExemptionCard';
import { RuleSetChoice } from '../../src/components/rules/RuleSetChoice';
import { SettingHistory } from '../../src/components/rules/SettingHistory';
import { useLogEvaluation, useRecentLog } from '../../src/hooks/useDriverLog';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useLogSettings } from '../../src/hooks/useLogSettings';
import { useNow } from '../../src/hooks/useNow';
import { describeDayRule } from '../../src/lib/duty-log/ruleTexts';

function OwnRules({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useLogSettings();
  const nowMs = useNow();
  const rules = getRulesAt(settings, nowMs);
  const { cycleRule, ruleSet } = useLogEvaluation(events).usage.rules;
  return (
    <>
      <RuleSetChoice currentRule={cycleRule} />
      {listClaimableExemptions(settings, ruleSet, nowMs).map((exemption) => (
        <ExemptionCard key={exemption} exemption={exemption} events={events} />
      ))}
      {rules.terminalName !== '' && (
        <ListCard title={t('terminals.home')}>
          <ListRow
            icon="business-outline"
            title={rules.terminalName}
            detail={joinLines(rules.terminalAddress, describeDayRule(t, formatter, rules))}
          />
        </ListCard>
      )}
      <SettingHistory />
    </>
  );
}

export default function OwnRulesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('rules.title')} subtitle={t('rules.driverText')}>
      <QueryView query={useRecentLog()}>{({ events }) => <OwnRules events={events} />}</QueryView>
    </ScreenLayout>
  );
}
