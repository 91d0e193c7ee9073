import { ACCESS_LEVELS, type AccessLevel } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../common';

export function AccessLevelField(select: {
  value: AccessLevel | undefined;
  onChange: (level: AccessLevel) => void;
}): ReactNode {
  const { t } = useTranslation();
  const options = ACCESS_LEVELS.map((value) => ({
    value,
    label: t(`access.${value}.title`),
    detail: t(`access.${value}.text`),
  }));
  return <SelectField {...select} label={t('access.label')} options={options} />;
}
