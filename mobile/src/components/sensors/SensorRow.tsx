import {
  findPassedThreshold,
  joinDetails,
  joinLines,
  STALE_READING_MS,
  type Device,
  type SensorState,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { AppText, Column, ListRow } from '../common';

const ICON_BY_KIND = {
  temp: 'thermometer-outline',
  door: 'lock-closed-outline',
  tire_pressure: 'disc-outline',
} as const;

export function SensorRow({
  device,
  state,
  onPress,
}: {
  device: Device;
  state: SensorState | undefined;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const assetName = useNames().getAssetName(device.vehicleId);
  const title = device.name || device.serial;
  if (!state)
    return (
      <ListRow
        icon="radio-outline"
        title={title}
        detail={joinDetails(assetName, t('sensors.noReading'))}
        onPress={onPress}
      />
    );

  const { kind, value, at, minimum, maximum } = state;
  const isStale = nowMs - Date.parse(at) > STALE_READING_MS;
  const isOutOfRange = findPassedThreshold(state, value) !== null;
  const currentColor = isOutOfRange ? COLOR.error : COLOR.text;
  const describeLimit = (name: 'minimum' | 'maximum', limit: number | null): string | false =>
    limit !== null && kind !== 'door' && `${t(`sensors.${name}`)}\u00a0${formatter.formatSensorValue(kind, limit)}`;

  return (
    <ListRow
      icon={ICON_BY_KIND[kind]}
      title={title}
      detail={joinLines(
        joinDetails(assetName, formatter.formatAge(at, nowMs)),
        joinDetails(describeLimit('minimum', minimum), describeLimit('maximum', maximum)),
      )}
      trailing={
        <Column align="flex-end">
          <AppText variant="heading" color={isStale ? COLOR.secondaryText : currentColor}>
            {formatter.formatSensorValue(kind, value)}
          </AppText>
          {isStale && (
            <AppText variant="badge" color={COLOR.warning}>
              {t(state.isSilent ? 'sensors.silent' : 'sensors.stale')}
            </AppText>
          )}
          {isOutOfRange && kind !== 'door' && (
            <AppText variant="badge" color={COLOR.error}>
              {t('sensors.outOfRange')}
            </AppText>
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}
