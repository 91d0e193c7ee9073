import { joinDetails, trailerRoutes, type TrailerLocation } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { ValueRow } from '../common';

/** Returns a function that says who has a trailer, or who dropped it where. */
export function useTrailerLocationText(): (location: TrailerLocation) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName } = useNames();
  return ({ driverId, droppedAt, dropLocation }) => {
    if (!driverId) return t('trailers.unused');
    const name = getDriverName(driverId);
    if (!droppedAt) return t('trailers.withDriver', { name });
    return joinDetails(t('trailers.droppedBy', { name }), dropLocation, formatter.formatDateTime(droppedAt));
  };
}

export function TrailerLocationRows({ trailerId }: { trailerId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const describeLocation = useTrailerLocationText();
  const location = useServerQuery(trailerRoutes.listLocations, {}).data?.items.find(({ id }) => id === trailerId);
  if (!location) return null;
  const { position } = location;
  return (
    <>
      <ValueRow label={t('status.location')} value={describeLocation(location)} />
      {position && (
        <ValueRow
          label={t('devices.types.tracker')}
          value={joinDetails(formatter.formatCoordinates(position), formatter.formatAge(position.at, nowMs))}
        />
      )}
    </>
  );
}
