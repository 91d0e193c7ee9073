import { joinDetails, type SafetyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { Badge, ListRow } from '../common';

const COLOR_BY_STATE = { new: COLOR.warning, coached: COLOR.success, dismissed: COLOR.secondaryText };

export function SafetyStateBadge({ state }: Pick<SafetyEvent, 'state'>): ReactNode {
  const { t } = useTranslation();
  return <Badge color={COLOR_BY_STATE[state]} label={t(`safety.states.${state}`)} />;
}

export function SafetyEventRow({ event, onPress }: { event: SafetyEvent; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName } = useNames();
  return (
    <ListRow
      icon={event.hasClip ? 'videocam-outline' : 'speedometer-outline'}
      iconColor={event.type === 'collision' ? COLOR.error : COLOR.accent}
      title={t(`safety.types.${event.type}`)}
      detail={joinDetails(getDriverName(event.driverId), formatter.formatDateTime(event.at))}
      trailing={<SafetyStateBadge state={event.state} />}
      onPress={onPress}
    />
  );
}
