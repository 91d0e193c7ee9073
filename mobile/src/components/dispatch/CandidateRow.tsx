import { getSilenceReason, joinDetails, joinLines, type DispatchCandidate } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { AppText, Badge, Button, ListRow, Row } from '../common';
import { StatusBadge } from '../status/StatusBadge';

interface CandidateRowProps {
  candidate: DispatchCandidate;
  isSent: boolean;
  onOpenPlan: () => void;
  /** Absent when the user cannot write to this driver. */
  onSend?: () => void;
}

export function CandidateRow({ candidate, isSent, onOpenPlan, onSend }: CandidateRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName, getTruckName } = useNames();
  const { driverId, vehicleId, status, town, emptyMiles, pickupArrivalAt, deliveryAt, problems } = candidate;
  const silenceReason = isSent && getSilenceReason(status);
  return (
    <ListRow
      title={getDriverName(driverId)}
      detail={joinDetails(
        vehicleId && getTruckName(vehicleId),
        town,
        emptyMiles !== null && t('dispatch.emptyMiles', { miles: formatter.formatMiles(emptyMiles) }),
      )}
      trailing={status && <StatusBadge status={status} />}
    >
      {pickupArrivalAt && deliveryAt && (
        <AppText>
          {joinLines(
            t('dispatch.pickupLine', { time: formatter.formatDateTime(pickupArrivalAt) }),
            t('dispatch.deliveryLine', { time: formatter.formatDateTime(deliveryAt) }),
          )}
        </AppText>
      )}
      <Row wraps>
        {problems.length === 0 && <Badge icon="checkmark" color={COLOR.success} label={t('planner.onTime')} />}
        {problems.map((problem) => (
          <Badge
            key={problem}
            color={problem === 'stale_data' ? COLOR.warning : COLOR.error}
            label={t(`dispatch.problems.${problem}`)}
          />
        ))}
      </Row>
      {silenceReason && <AppText variant="detail">{t(`messages.silence.${silenceReason}`)}</AppText>}
      <Row>
        <Button grows variant="secondary" label={t('dispatch.viewPlan')} onPress={onOpenPlan} />
        {isSent && (
          <Button
            grows
            variant="secondary"
            icon="checkmark"
            label={t('messages.title')}
            onPress={() => router.push(`/manager/messages/${driverId}`)}
          />
        )}
        {!isSent && onSend && (
          <Button
            grows
            variant={problems.length === 0 ? 'primary' : 'secondary'}
            label={t('dispatch.sendLoad')}
            onPress={onSend}
          />
        )}
      </Row>
    </ListRow>
  );
}
