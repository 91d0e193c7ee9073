import { companyRoutes, driverRoutes, FULL_DATE, getFullName, joinDetails, type DriverSummary } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFleet, useManagerAlerts } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerQuery } from '../../hooks/useServerQuery';
import { formatRuleSet } from '../../lib/duty-log/ruleTexts';
import {
  AppText,
  BadgeButton,
  BadgeButtonRow,
  Card,
  LinkRow,
  ListCard,
  QueryView,
  RequireAccess,
  Row,
  ScreenLayout,
  ValueRow,
} from '../common';
import { ClockStrip } from '../hos/ClockStrip';
import { RuleBadges } from '../hos/RuleBadges';
import { PendingRequestList } from '../log-edits/PendingRequestList';
import { CallButton } from '../messages/CallButton';
import { ActivationButton } from './ActivationButton';
import { DriverAccountActions } from './DriverAccountActions';
import { DriverStatusBadge, useLastSyncText, useLocationText } from './DriverStatus';
import { DriverWeek } from './DriverWeek';

function DriverDetails({ summary }: { summary: DriverSummary }): ReactNode {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText(summary);
  const formatter = useFormatter();
  const { driver, remainingMs, uncertifiedDates, findingCount } = summary;
  const locationText = useLocationText(summary);
  const isOwnPage = useAccount().user.id === driver.id;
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
        {locationText !== '' && <AppText variant="detail">{locationText}</AppText>}
        {!isOwnPage && (
          <BadgeButtonRow>
            <BadgeButton
              icon="chatbubble-outline"
              color={COLOR.accent}
              label={t('messages.title')}
              onPress={() => router.push(`/manager/messages/${driver.id}`)}
            />
            <CallButton driver={driver} />
          </BadgeButtonRow>
        )}
      </Card>
      <ListCard>
        <LinkRow
          icon="reader-outline"
          title={t('drivers.viewLogs')}
          detail={requestCount > 0 ? t('editRequests.count', { count: requestCount }) : undefined}
          href={`/manager/drivers/${driver.id}/logs`}
        />
        {findingCount > 0 && (
          <LinkRow
            icon="shield-outline"
            iconColor={COLOR.warning}
            title={t('findings.count', { findingCount })}
            href={`/manager/worklist?driverId=${driver.id}`}
          />
        )}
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
      <DriverWeek driver={driver} />
      <ListCard>
        <ValueRow label={t('auth.email')} value={driver.email} />
        <ValueRow label={t('drivers.license')} value={`${driver.licenseState} ${driver.licenseNumber}`} />
        {driver.licenseExpiresOn && (
          <ValueRow
            label={t('drivers.licenseExpires')}
            value={formatter.formatDate(driver.licenseExpiresOn, FULL_DATE)}
          />
        )}
        {driver.medicalCardExpiresOn && (
          <ValueRow
            label={t('drivers.medicalCardExpires')}
            value={formatter.formatDate(driver.medicalCardExpiresOn, FULL_DATE)}
          />
        )}
        <ValueRow label={t('drivers.eldUsername')} value={driver.eldUsername} />
      </ListCard>

      <RequireAccess route={companyRoutes.updateUser}>
        <DriverAccountActions driver={driver} />
        <ActivationButton user={driver} status={summary.currentStatus?.status} lastSyncText={lastSyncText} />
      </RequireAccess>
    </>
  );
}

/** Its header steps through `listedIds`, or else through the drivers by name. */
export function DriverPage({ initialId, listedIds }: { initialId: string; listedIds?: string[] }): ReactNode {
  const { t } = useTranslation();
  const { drivers } = useFleet();
  const [id, setId] = useState(initialId);
  const orderedIds = listedIds ?? drivers.map((driver) => driver.id);
  const nextIndex = (orderedIds.indexOf(id) + 1) % orderedIds.length;
  const nextId = orderedIds[nextIndex] ?? id;
  const query = useServerQuery(driverRoutes.get, { params: { id } });
  return (
    <ScreenLayout
      key={id}
      headerAction={
        nextId !== id && (
          <BadgeButton
            icon="arrow-forward"
            color={COLOR.accent}
            label={t('drivers.next')}
            onPress={() => setId(nextId)}
          />
        )
      }
      title={query.data ? getFullName(query.data.driver) : t('roles.driver')}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(summary) => <DriverDetails summary={summary} />}</QueryView>
    </ScreenLayout>
  );
}
