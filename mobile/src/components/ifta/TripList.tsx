import { formatTown, joinDetails, JURISDICTION_NAMES, tripRoutes, type Trip } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { AppText, ListCard, ListRow, ModalSheet, PagedRecordList, ValueRow } from '../common';
import { RouteMap } from '../map/RouteMap';

const formatTripTitle = ({ origin, destination }: Trip): string => `${formatTown(origin)} → ${formatTown(destination)}`;

export function TripList({ quarter, vehicleId }: { quarter: string; vehicleId?: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName, getTruckName } = useNames();
  const [openTrip, setOpenTrip] = useState<Trip | null>(null);
  const query = usePagedServerQuery(tripRoutes.list, (offset) => ({ query: { quarter, vehicleId, offset } }));

  return (
    <>
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={(trip) => (
          <ListRow
            title={formatTripTitle(trip)}
            detail={joinDetails(
              formatter.formatDateTime(trip.startAt),
              getTruckName(trip.vehicleId),
              getDriverName(trip.driverId),
              trip.byJurisdiction.some(({ code }) => code === null) && t('ifta.noGps'),
              (trip.estimatedMiles ?? 0) > 1 && t('ifta.estimated'),
            )}
            trailing={<AppText variant="emphasis">{formatter.formatMiles(trip.miles)}</AppText>}
            onPress={() => setOpenTrip(trip)}
          />
        )}
        emptyState={{ icon: 'navigate-outline', title: t('ifta.noTrips'), text: t('ifta.emptyText') }}
      />
      {openTrip && (
        <ModalSheet title={formatTripTitle(openTrip)} onClose={() => setOpenTrip(null)}>
          <RouteMap vehicleId={openTrip.vehicleId} range={openTrip} />
          <ListCard>
            <ValueRow label={getTruckName(openTrip.vehicleId)} value={getDriverName(openTrip.driverId)} />
            <ValueRow label={t('edits.start')} value={formatter.formatDateTime(openTrip.startAt)} />
            <ValueRow label={t('edits.end')} value={formatter.formatDateTime(openTrip.endAt)} />
            {openTrip.byJurisdiction.map(({ code, miles }) => (
              <ValueRow
                key={code}
                label={JURISDICTION_NAMES[code ?? ''] ?? t('ifta.noGps')}
                value={formatter.formatMiles(miles)}
              />
            ))}
          </ListCard>
        </ModalSheet>
      )}
    </>
  );
}
