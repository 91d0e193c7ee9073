import { joinLines, stopRoutes, type Coordinates, type Site, type Stop, type TimeRange } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useCanCall } from '../../hooks/useAccess';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerQuery } from '../../hooks/useServerQuery';
import { describeStop, formatMinutes } from '../../lib/shipments/stopTexts';
import { AppText, Badge, ListCard, ListRow, QueryView, Row } from '../common';
import { SiteSheet } from './SiteSheet';

/** Renders nothing without stops. A tap on a stop names its location. */
export function StopList({ stops }: { stops: Stop[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const canCall = useCanCall();
  const canName = canCall(stopRoutes.saveSite);
  const [editedSite, setEditedSite] = useState<Coordinates | Site | null>(null);
  if (stops.length === 0) return null;
  return (
    <>
      <ListCard title={t('stops.title')}>
        {stops.map((stop) => (
          <ListRow
            key={`${stop.vehicleId} ${stop.arrivedAt}`}
            title={describeStop(stop, t)}
            detail={joinLines(
              `${t('stops.arrived')}: ${formatter.formatDateTime(stop.arrivedAt)}`,
              stop.departedAt
                ? `${t('stops.departed')}: ${formatter.formatDateTime(stop.departedAt)}`
                : t('stops.stillThere'),
            )}
            trailing={<AppText variant="emphasis">{formatMinutes(stop.durationMinutes)}</AppText>}
            onPress={canName && stop.coordinates ? () => setEditedSite(stop.site ?? stop.coordinates) : undefined}
          >
            {stop.detentionMinutes > 0 && (
              <Row>
                <Badge
                  color={COLOR.warning}
                  label={`${t('stops.detention')} ${formatMinutes(stop.detentionMinutes)}`}
                />
              </Row>
            )}
          </ListRow>
        ))}
      </ListCard>
      {canName && <AppText variant="detail">{t('stops.nameHint')}</AppText>}
      {editedSite && <SiteSheet site={editedSite} onClose={() => setEditedSite(null)} />}
    </>
  );
}

export function VehicleStopList({ vehicleId, range }: { vehicleId: string; range: TimeRange }): ReactNode {
  const query = useServerQuery(stopRoutes.list, { params: { id: vehicleId }, query: range });
  return <QueryView query={query}>{({ items }) => <StopList stops={items} />}</QueryView>;
}
