import { companyRoutes, driverRoutes, getFullName, joinDetails, type DriverSummary } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useManagerAlerts } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerQuery } from '../../hooks/useServerQuery';
import { formatRuleSet } from '../../lib/duty-log/ruleTexts';
import { AppText, Card, LinkRow, ListCard, QueryView, RequireAccess, Row, ScreenLayout, ValueRow } from '../common';
import { ClockStrip } from '../hos/ClockStrip';
import { RuleBadges } from '../hos/RuleBadges';
import { PendingRequestList } from '../log-edits/PendingRequestList';
import { ActivationButton } from './ActivationButton';
import { DriverAccountActions } from './DriverAccountActions';
import { DriverStatusBadge, useLastSyncText } from './DriverStatus';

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
        <RuleBadges {...summary} />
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
        <LinkRow
          icon="options-outline"
          title={t('rules.title')}
          detail={joinDetails(formatRuleSet(t, summary.cycleRule), driver.exemptFlag && t('exempt.title'))}
          href={`/manager/drivers/${driver.id}/rules`}
        />
      </ListCard>
      <PendingRequestList driverId={driver.id} />
      <ListCard>
        <ValueRow label={t('auth.email')} value={driver.email} />
        <ValueRow label={t('drivers.license')} value={`${driver.licenseState} ${driver.licenseNumber}`} />
        <ValueRow label={t('drivers.eldUsername')} value={driver.eldUsername} />
      </ListCard>

      <RequireAccess route={companyRoutes.updateUser}>
        <DriverAccountActions driver={driver} />
        <ActivationButton user={driver} status={summary.currentStatus?.status} lastSyncText={lastSyncText} />
      </RequireAccess>
    </>
  );
}

export function DriverPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(driverRoutes.get, { params: { id } });
  return (
    <ScreenLayout title={query.data ? getFullName(query.data.driver) : t('roles.driver')} onRefresh={query.refetch}>
      <QueryView query={query}>{(summary) => <DriverDetails summary={summary} />}</QueryView>
    </ScreenLayout>
  );
}
