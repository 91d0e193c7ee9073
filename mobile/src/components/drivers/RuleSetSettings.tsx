import {
  CYCLE_RULES,
  listTerminals,
  setMembership,
  userSettingsSchema,
  type CycleRule,
  type User,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { describeDayRule, formatRuleSet, formatTerminalName, listRuleSetOptions } from '../../lib/duty-log/ruleTexts';
import type { Option } from '../../utils/Option';
import { AppText, ErrorNotice, FormSheet, ListCard, SelectField, SwitchRow, ValueField } from '../common';
import { useSettingsSender } from './useSettingsSender';

function OtherRuleSetsSheet({
  driver,
  defaultRule,
  onClose,
}: {
  driver: User;
  defaultRule: CycleRule;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSettingsSender(driver);
  const form = useSchemaForm({
    schema: userSettingsSchema.pick({ otherCycleRules: true }),
    defaultValues: { otherCycleRules: driver.otherCycleRules },
    onSubmit: (settings) => saveSettings(settings).then(onClose),
  });
  const chosenRules = form.watch('otherCycleRules');
  return (
    <FormSheet title={t('rules.otherRuleSets')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <AppText variant="detail">{t('rules.stateRulesText')}</AppText>
      <ListCard>
        {CYCLE_RULES.filter((rule) => rule !== defaultRule).map((rule) => (
          <SwitchRow
            key={rule}
            title={formatRuleSet(t, rule)}
            value={chosenRules.includes(rule)}
            onChange={(isChosen) =>
              form.setValue('otherCycleRules', setMembership(chosenRules, rule, isChosen), { shouldDirty: true })
            }
          />
        ))}
      </ListCard>
    </FormSheet>
  );
}

export function RuleSetSettings({ driver }: { driver: User }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { company } = useAccount();
  const update = useAsyncAction(useSettingsSender(driver));
  const [isChoosingOthers, setIsChoosingOthers] = useState(false);
  const terminals = listTerminals(company);
  const companyOption: Option<CycleRule | null> = {
    value: null,
    label: t('rules.companyDefault', { name: formatRuleSet(t, company.cycleRule) }),
  };
  return (
    <>
      {(terminals.length > 1 || driver.terminalId !== null) && (
        <SelectField
          label={t('terminals.home')}
          hint={t('terminals.changeText')}
          value={driver.terminalId ?? company.id}
          options={terminals.map((terminal) => ({
            value: terminal.id,
            label: formatTerminalName(t, terminal.name),
            detail: describeDayRule(t, formatter, terminal),
          }))}
          onChange={(terminalId) => update.run({ terminalId })}
        />
      )}
      <SelectField
        label={t('rules.ruleSet')}
        value={driver.cycleRule}
        options={[companyOption, ...listRuleSetOptions(t)]}
        onChange={(cycleRule) => update.run({ cycleRule })}
      />
      <ErrorNotice error={update.error} />
      <ValueField
        label={t('rules.otherRuleSets')}
        icon="chevron-down"
        onPress={() => setIsChoosingOthers(true)}
        text={driver.otherCycleRules.map((rule) => formatRuleSet(t, rule)).join('; ') || t('rules.none')}
      />
      {isChoosingOthers && (
        <OtherRuleSetsSheet
          driver={driver}
          defaultRule={driver.cycleRule ?? company.cycleRule}
          onClose={() => setIsChoosingOthers(false)}
        />
      )}
    </>
  );
}
