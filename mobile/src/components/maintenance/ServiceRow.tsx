import { describeRemainders, joinDetails, type ScheduledService } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge, ListRow } from '../common';

const COLOR_BY_STATE = { ok: COLOR.success, dueSoon: COLOR.warning, overdue: COLOR.error };

interface ServiceRowProps {
  service: ScheduledService;
  assetName?: string;
  onPress: () => void;
}

export function ServiceRow({ service, assetName, onPress }: ServiceRowProps): ReactNode {
  const { t } = useTranslation();
  const remainders = describeRemainders(service, { t, formatter: useFormatter() });
  return (
    <ListRow
      title={joinDetails(assetName, service.name)}
      detail={remainders || t('maintenance.noReading')}
      trailing={
        remainders && <Badge color={COLOR_BY_STATE[service.state]} label={t(`maintenance.states.${service.state}`)} />
      }
      onPress={onPress}
    />
  );
}
