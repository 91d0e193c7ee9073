import { RULE_SETS, type DriverSummary } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { Badge, Row } from '../common';

/** Names what makes the clocks differ from the federal property rules. */
export function RuleBadges({
  cycleRule,
  exemptions,
  exceptions,
}: Pick<DriverSummary, 'cycleRule' | 'exemptions' | 'exceptions'>): ReactNode {
  const { t } = useTranslation();
  const { family } = RULE_SETS[cycleRule];
  if (family === 'property' && exemptions.length + exceptions.length === 0) return null;
  return (
    <Row wraps>
      {family !== 'property' && <Badge color={COLOR.accent} label={t(`rules.families.${family}`)} />}
      {exemptions.map((exemption) => (
        <Badge key={exemption} color={COLOR.accent} label={t(`exemptions.${exemption}.title`)} />
      ))}
      {[...new Set(exceptions)].map((exception) => (
        <Badge key={exception} icon="time-outline" color={COLOR.warning} label={t(`exceptions.${exception}.title`)} />
      ))}
    </Row>
  );
}
