import { driverRoutes, getFullName, type DriverSummary } from '@dutyline/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  ListCard,
  ListRow,
  QueryView,
  Row,
  ScreenLayout,
  ValueRow,
} from '../../../../src/components/common';
import { ActivationButton } from '../../../../src/components/drivers/ActivationButton';
import { DriverPermissions } from '../../../../src/components/drivers/DriverPermissions';
import { DriverStatusBadge, useLastSyncText } from '../../../../src/components/drivers/DriverStatus';
import { ClockStrip } from '../../../../src/components/hos/ClockStrip';
import { useServerQuery } from '../../../../src/hooks/useServerQuery';

function DriverDetails({ summary }: { summary: DriverSummary }): ReactNode {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText(summary);
  const { driver, remainingMs } = summary;
  return (
    <>
      <Card>
        <Row justify="space-between" wraps>
          <DriverStatusBadge summary={summary} />
          <AppText variant="detail">{lastSyncText}</AppText>
        </Row>
        <ClockStrip remainingMs={remainingMs} />
      </Card>
      <ListCard>
        <ListRow
          icon="reader-outline"
          title={t('drivers.viewLogs')}
          onPress={() => router.push(`/manager/drivers/${driver.id}/logs`)}
        />
      </ListCard>
      <ListCard>
        <ValueRow label={t('auth.email')} value={driver.email} />
        <ValueRow label={t('drivers.license')} value={`${driver.licenseState} ${driver.licenseNumber}`} />
        <ValueRow label={t('drivers.eldUsername')} value={driver.eldUsername} />
      </ListCard>
      <DriverPermissions driver={driver} />
      <ActivationButton user={driver} lastSyncText={lastSyncText} />
    </>
  );
}

export default function DriverScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useServerQuery(driverRoutes.get, { params: { id } });
  return (
    <ScreenLayout title={query.data ? getFullName(query.data.driver) : t('roles.driver')} onRefresh={query.refetch}>
      <QueryView query={query}>{(summary) => <DriverDetails summary={summary} />}</QueryView>
    </ScreenLayout>
  );
}
