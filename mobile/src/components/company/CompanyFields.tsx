import { TIMEZONES, type Timezone } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listRuleSetOptions } from '../../lib/duty-log/ruleTexts';
import { FormSelectField, FormTextField, ValueField } from '../common';

interface CompanyFieldsProps {
  /** The path of the company within the enclosing FormProvider's values. */
  namePrefix?: string;
  lockedTimezone?: Timezone;
}

export function CompanyFields({ namePrefix = '', lockedTimezone }: CompanyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext();
  return (
    <>
      <FormTextField control={control} name={`${namePrefix}name`} label={t('company.name')} autoCapitalize="words" />
      <FormTextField
        control={control}
        name={`${namePrefix}dotNumber`}
        label={t('company.dotNumber')}
        inputMode="numeric"
      />
      {lockedTimezone ? (
        <ValueField
          label={t('company.reportTimezone')}
          text={t(`timezones.${lockedTimezone}`)}
          icon="lock-closed-outline"
          hint={t('errors.timezone_locked')}
        />
      ) : (
        <FormSelectField
          control={control}
          name={`${namePrefix}timezone`}
          label={t('company.timezone')}
          hint={t('company.timezoneHint')}
          options={TIMEZONES.map((value) => ({ value, label: t(`timezones.${value}`) }))}
        />
      )}
      <FormSelectField
        control={control}
        name={`${namePrefix}cycleRule`}
        label={t('company.cycle')}
        options={listRuleSetOptions(t)}
      />
    </>
  );
}
