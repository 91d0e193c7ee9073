import { getRulesAt, listAllowedCycleRules, RULE_SETS, type CycleRule } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { formatRuleSet, listRuleSetOptions } from '../../lib/duty-log/ruleTexts';
import { switchRuleSet } from '../../lib/duty-tracking/ruleActions';
import { Badge, ConfirmSheet, ListCard, ListRow, Notice } from '../common';
import { EntryGuard } from '../status/EntryGuard';

/** The rule set in effect, and the others to which the manager lets the driver switch. */
export function RuleSetChoice({ currentRule }: { currentRule: CycleRule }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const allowedRules = listAllowedCycleRules(getRulesAt(useLogSettings(), useNow()));
  const [chosenRule, setChosenRule] = useState<CycleRule | null>(null);
  const closeSheet = (): void => setChosenRule(null);
  return (
    <>
      <ListCard title={t('rules.ruleSet')}>
        {listRuleSetOptions(t, allowedRules).map(({ value, label, detail }) =>
          value === currentRule ? (
            <ListRow
              key={value}
              title={label}
              detail={detail}
              trailing={<Badge color={COLOR.success} label={t('rules.inUse')} />}
            />
          ) : (
            <ListRow key={value} title={label} detail={detail} onPress={() => setChosenRule(value)} />
          ),
        )}
      </ListCard>
      {chosenRule && (
        <EntryGuard onCancel={closeSheet}>
          <ConfirmSheet
            title={formatRuleSet(t, chosenRule)}
            text={t('rules.switchText')}
            confirmLabel={t('rules.switch')}
            onConfirm={() => switchRuleSet(services, account, chosenRule)}
            onClose={closeSheet}
          >
            {RULE_SETS[chosenRule].intrastateJurisdiction !== undefined && (
              <Notice tone="warning" text={t('rules.stateRulesText')} />
            )}
          </ConfirmSheet>
        </EntryGuard>
      )}
    </>
  );
}
