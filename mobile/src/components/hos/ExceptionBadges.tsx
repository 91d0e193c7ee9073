import type { HosException } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { Badge, Row } from '../common';

export function ExceptionBadges({ exceptions }: { exceptions: HosException[] }): ReactNode {
  const { t } = useTranslation();
  if (exceptions.length === 0) return null;
  return (
    <Row wraps>
      {[...new Set(exceptions)].map((exception) => (
        <Badge key={exception} icon="time-outline" color={COLOR.warning} label={t(`exceptions.${exception}.title`)} />
      ))}
    </Row>
  );
}
