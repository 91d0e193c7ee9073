import { driverRoutes, getFullName, type DriverSummary } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  LinkRow,
  ListCard,
  QueryView,
  Row,
  ScreenLayout,
  ValueRow,
} from '../../../../src/components/common';
import { ActivationButton } from '../../../../src/components/drivers/ActivationButton';
import { DriverPermissions } from '../../../../src/components/drivers/DriverPermissions';
import { DriverStatusBadge, useLastSyncText } from '../../../../src/components/drivers/DriverStatus';
import { ExemptSetting } from '../../../../src/components/drivers/ExemptSetting';
import { ClockStrip } from '../../../../src/components/hos/ClockStrip';
import { ExceptionBadges } from '../../../../src/components/hos/ExceptionBadges';
import { PendingRequestList } from '../../../../src/components/log-edits/PendingRequestList';
import { COLOR } from '../../../../src/constants/theme';
import { useManagerAlerts } from '../../../../src/hooks/useCompanyState';
import { useFormatter } from '../../../../src/hooks/useFormatter';
import { useServerQuery } from '../../../../src/hooks/useServerQuery';
import { joinDetails } from '../../../../src/utils/formatters';

function DriverDetails({ summary }: { summary: DriverSummary }): ReactNode {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText(summary);
  const formatter = useFormatter();
  const { driver, remainingMs, uncertifiedDates } = summary;
  const requestCount = useManagerAlerts().editRequests.filter(({ driverId }) => driverId === driver.id).length;
  return (
    <>
      <Card>
        <Row justify="space-between" wraps>
          <DriverStatusBadge summary={summary} />
          <AppText variant="detail">{lastSyncText}</AppText>
        </Row>
        <ClockStrip remainingMs={remainingMs} />
        <ExceptionBadges exceptions={summary.exceptions} />
      </Card>
      <ListCard>
        <LinkRow
          icon="reader-outline"
          title={t('drivers.viewLogs')}
          detail={requestCount > 0 ? t('editRequests.count', { count: requestCount }) : undefined}
          href={`/manager/drivers/${driver.id}/logs`}
        />
        {uncertifiedDates[0] && (
          <LinkRow
            icon="create-outline"
            iconColor={COLOR.warning}
            title={t('certification.uncertifiedCount', { count: uncertifiedDates.length })}
            detail={joinDetails(...uncertifiedDates.map((date) => formatter.formatDate(date)))}
            href={`/manager/drivers/${driver.id}/logs?date=${uncertifiedDates[0]}`}
          />
        )}
      </ListCard>
      <PendingRequestList driverId={driver.id} />
      <ListCard>
        <ValueRow label={t('auth.email')} value={driver.email} />
        <ValueRow label={t('drivers.license')} value={`${driver.licenseState} ${driver.licenseNumber}`} />
        <ValueRow label={t('drivers.eldUsername')} value={driver.eldUsername} />
      </ListCard>
      <DriverPermissions driver={driver} />
      <ExemptSetting driver={driver} />
      <ActivationButton user={driver} status={summary.currentStatus?.status} lastSyncText={lastSyncText} />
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
