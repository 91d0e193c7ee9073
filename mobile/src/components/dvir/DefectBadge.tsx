import type { DvirWithDefects } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { Badge } from '../common';

export function DefectBadge({
  state,
  isUnsafe,
}: {
  state: DvirWithDefects['defectState'];
  isUnsafe: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (state === 'open' && isUnsafe) return <Badge icon="warning" color={COLOR.error} label={t('dvir.unsafe')} />;
  return <Badge color={state === 'open' ? COLOR.warning : COLOR.success} label={t(`dvir.states.${state}`)} />;
}
