import {
  ALLOWABLE_EXEMPTIONS,
  getLastItem,
  listAllowedCycleRules,
  RULE_SETS,
  setMembership,
  type HosExemption,
  type User,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { describeEmergency, describeShortHaul } from '../../lib/duty-log/ruleTexts';
import { ErrorNotice, ListCard, ListRow, SwitchRow, type SwitchRowProps } from '../common';
import { EmergencySheet } from './EmergencySheet';
import { ShortHaulSheet } from './ShortHaulSheet';
import { useSettingsSender } from './useSettingsSender';

export function ExemptionSettings({ driver }: { driver: User }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const update = useAsyncAction(useSettingsSender(driver));
  const [openSheet, setOpenSheet] = useState<'shortHaul' | 'emergency' | null>(null);
  const { shortHaul, allowedExemptions } = driver;
  const emergency = driver.emergency && Date.parse(driver.emergency.endAt) > nowMs ? driver.emergency : null;
  const cycleRules = listAllowedCycleRules(getLastItem(useLogSettings().periods).rules);

  const buildRow = (
    exemption: HosExemption,
    isOn: boolean,
    settingText?: string | null,
  ): Omit<SwitchRowProps, 'onChange'> => {
    const isInRuleSet = cycleRules.some((rule) => RULE_SETS[rule].exemptions.includes(exemption));
    return {
      title: t(`exemptions.${exemption}.title`),
      detail: isInRuleSet ? (settingText ?? t(`exemptions.${exemption}.text`)) : t('exemptions.notInRuleSet'),
      value: isOn,
      disabled: update.isRunning || (!isOn && !isInRuleSet),
    };
  };

  return (
    <>
      <ListCard>
        <SwitchRow
          {...buildRow('SHORT_HAUL', shortHaul !== null)}
          onChange={(isOn) => (isOn ? setOpenSheet('shortHaul') : update.run({ shortHaul: null }))}
        />
        {shortHaul && (
          <ListRow
            icon="location-outline"
            title={describeShortHaul(t, shortHaul)}
            onPress={() => setOpenSheet('shortHaul')}
          />
        )}
      </ListCard>
      <ErrorNotice error={update.error} />
      <ListCard title={t('exemptions.claimable')}>
        {ALLOWABLE_EXEMPTIONS.map((exemption) => (
          <SwitchRow
            key={exemption}
            {...buildRow(exemption, allowedExemptions.includes(exemption))}
            onChange={(isOn) => update.run({ allowedExemptions: setMembership(allowedExemptions, exemption, isOn) })}
          />
        ))}
        <SwitchRow
          {...buildRow('EMERGENCY', emergency !== null, emergency && describeEmergency(t, formatter, emergency))}
          onChange={(isOn) => (isOn ? setOpenSheet('emergency') : update.run({ emergency: null }))}
        />
      </ListCard>
      {openSheet === 'shortHaul' && <ShortHaulSheet driver={driver} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'emergency' && <EmergencySheet driver={driver} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
