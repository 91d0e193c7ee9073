import {
  compareText,
  driverRoutes,
  formatClock,
  formatTown,
  getAvailableMs,
  joinDetails,
  joinLines,
  type VehicleLocation,
} from '@dutyline/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { AppText, Column, ListRow, RecordList, SearchField } from '../common';
import { describeMotion } from './vehicleState';

function DrivingTimeLeft({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = useServerQuery(driverRoutes.get, { params: { id: driverId } }).data?.remainingMs;
  return (
    <Column align="flex-end">
      <AppText variant="emphasis">{remainingMs ? formatClock(getAvailableMs(remainingMs)) : '—'}</AppText>
      <AppText variant="axis">{t('home.toDrive')}</AppText>
    </Column>
  );
}

interface LocationListProps {
  locations: VehicleLocation[];
  onSelect: (vehicleId: string) => void;
}

export function LocationList({ locations, onSelect }: LocationListProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { getDriverName, getTruckName } = useNames();
  const [search, setSearch] = useState('');
  const towns = useMemo(() => locations.map(({ position }) => position && formatTown(position)), [locations]);

  const rows = locations.map((location, index) => {
    const { vehicleId, driverId, status, trailerNumbers, shippingDocument } = location;
    return {
      location,
      title: getTruckName(vehicleId),
      detail: joinDetails(
        status && t(`status.names.${status}`),
        getDriverName(driverId),
        towns[index],
        trailerNumbers && t('equipment.trailer', { trailerNumbers }),
        shippingDocument,
      ),
    };
  });
  const matches = rows
    .filter(({ title, detail }) => `${title} ${detail}`.toLowerCase().includes(search.trim().toLowerCase()))
    .sort((left, right) => compareText(left.title, right.title));

  return (
    <Column grows gap="md">
      <SearchField label={t('map.search')} value={search} onChange={setSearch} />
      <RecordList
        items={matches}
        getKey={({ location }) => location.vehicleId}
        renderRow={({ location, title, detail }) => (
          <ListRow
            title={title}
            detail={joinLines(detail, describeMotion(t, formatter, location, nowMs))}
            trailing={location.driverId && <DrivingTimeLeft driverId={location.driverId} />}

            onPress={() => onSelect(location.vehicleId)}
          />
        )}
        emptyState={{ icon: 'search', title: t('common.noMatches') }}
      />
    </Column>
  );
}
