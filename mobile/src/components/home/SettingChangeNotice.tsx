import { getLastItem, joinLines, type DriverRules } from '@dutyline/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { StoredValue } from '../../lib/database/storedValues';
import { describeRuleChanges } from '../../lib/duty-log/ruleTexts';
import { runInBackground } from '../../utils/logging';
import { Button, Notice } from '../common';

/** 49 CFR 395 Appendix A 4.3.3.1.1(b): tells the driver when the carrier changes PC, YM or another of their settings. */
export function SettingChangeNotice(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { user } = useAccount();
  const { logger } = useServices().adapters;
  const { rules } = getLastItem(useLogSettings().periods);
  const [knownRules, saveKnownRules] = useStoredValue(new StoredValue<DriverRules>(`knownRules.${user.id}`));
  const acknowledgeRules = (): void => runInBackground(logger, 'storing the known rules', saveKnownRules(rules));
  const saveInitialRules = useEffectEvent(acknowledgeRules);
  useEffect(() => {
    if (knownRules === null) saveInitialRules();
  }, [knownRules]);

  const lines = knownRules ? describeRuleChanges(t, formatter, knownRules, rules) : [];
  if (lines.length === 0) return null;
  return (
    <Notice title={t('home.statusesChanged')} text={joinLines(...lines)}>
      <Button variant="secondary" label={t('common.dismiss')} onPress={acknowledgeRules} />
    </Notice>
  );
}
