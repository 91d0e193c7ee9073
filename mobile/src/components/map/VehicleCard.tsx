import { driverRoutes, getDayInterval, joinDetails, toTimeRange, type VehicleLocation } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useLogDate';
import { useTimezone } from '../../hooks/useLogSettings';
import { useNames } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { AppText, Button, Card, Column, ErrorNotice, IconButton, ModalSheet, Row } from '../common';
import { ClockStrip } from '../hos/ClockStrip';
import { StatusBadge } from '../status/StatusBadge';
import { VehicleStopList } from '../stops/StopList';
import { RouteMap } from './RouteMap';
import { describeMotion } from './vehicleState';

function RemainingHours({ driverId }: { driverId: string }): ReactNode {
  const { data, error } = useServerQuery(driverRoutes.get, { params: { id: driverId } });
  return data ? <ClockStrip remainingMs={data.remainingMs} /> : <ErrorNotice error={error} />;
}

export function VehicleCard({ location, onClose }: { location: VehicleLocation; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName, getTruckName } = useNames();
  const today = getDayInterval(useToday(), useTimezone());
  const [isShowingRoute, setIsShowingRoute] = useState(false);
  const { vehicleId, driverId, status, position } = location;

  return (
    <Card style={styles.card}>
      <Row>
        <Row grows wraps gap="xs" justify="space-between">
          <AppText variant="heading" role="heading">
            {getTruckName(vehicleId)}
          </AppText>
          {status && <StatusBadge status={status} />}
        </Row>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <Column>
        <AppText>{joinDetails(getDriverName(driverId), describeMotion(t, formatter, location, useNow()))}</AppText>
        {position && (
          <AppText variant="detail">
            {joinDetails(formatter.formatCoordinates(position), position.isPersonal && t('map.approximate'))}
          </AppText>
        )}
      </Column>
      {driverId && <RemainingHours driverId={driverId} />}
      <Row>
        {driverId && (
          <Button
            grows
            variant="secondary"
            label={t('drivers.viewLogs')}
            onPress={() => router.push(`/manager/drivers/${driverId}/logs`)}
          />
        )}
        <Button grows variant="secondary" label={t('map.todaysRoute')} onPress={() => setIsShowingRoute(true)} />
      </Row>
      {isShowingRoute && (
        <ModalSheet title={t('map.todaysRoute')} onClose={() => setIsShowingRoute(false)}>
          <RouteMap vehicleId={vehicleId} range={toTimeRange(today)} />
          <VehicleStopList vehicleId={vehicleId} range={toTimeRange(today)} />
        </ModalSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: SPACING.sm,
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
