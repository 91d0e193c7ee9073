import { getCoordinates, isDefined, joinDetails, MAX_ROUTE_MS, toTimeRange, type Finding } from '@dutyline/core';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { listFindingActions, type FindingAction } from '../../lib/findings/findingActions';
import { ProfileSheet } from '../account/ProfileSheet';
import { AppText, BadgeButton, Button, ErrorNotice, ListCard, ListRow, ModalSheet, Row } from '../common';
import { PendingRequestList } from '../log-edits/PendingRequestList';
import { RouteMap } from '../map/RouteMap';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { ResolveDriveSheet } from '../unassigned/ResolveDriveSheet';
import { DecisionSheet } from './DecisionSheet';
import { FindingRow } from './FindingRow';
import { useReminder } from './useReminder';

function EvidenceView({ finding: { evidence, vehicleId, at } }: { finding: Finding }): ReactNode {
  const { t } = useTranslation();
  const { getDriverName } = useNames();
  switch (evidence.kind) {
    case 'unassigned_driving':
      return (
        <>
          {evidence.suggestedDriverId && (
            <AppText>{t('findings.likelyDriver', { name: getDriverName(evidence.suggestedDriverId) })}</AppText>
          )}
          <PendingRequestList drivingPeriodId={evidence.drive.id} />
          <RouteMap
            vehicleId={evidence.drive.vehicleId}
            range={evidence.drive}
            loggedPoints={evidence.drive.points.map(getCoordinates).filter(isDefined)}
          />
        </>
      );
    case 'odometer_gap':
      return (
        vehicleId && (
          <RouteMap
            vehicleId={vehicleId}
            range={toTimeRange({
              startMs: Math.max(Date.parse(evidence.startAt), Date.parse(at) - MAX_ROUTE_MS),
              endMs: Date.parse(at),
            })}
          />
        )
      );
    case 'yard_move':
      return vehicleId && <RouteMap vehicleId={vehicleId} range={{ startAt: at, endAt: evidence.endAt }} />;
    case 'document_mismatch':
      return (
        <Row wraps>
          {evidence.document.photoKeys.map((key) => (
            <PhotoThumbnail key={key} photoKey={key} />
          ))}
        </Row>
      );
    default:
      return null;
  }
}

export function FindingSheet({ finding, onClose }: { finding: Finding; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, driverId, vehicleId, date, evidence, decisions } = finding;
  const driver = useNames().findDriver(driverId);
  const reminder = useReminder(onClose);
  const [sheet, setSheet] = useState<FindingAction | null>(null);
  const [mainAction, ...otherActions] = listFindingActions(finding, useAccount().user, driver);
  const hrefByAction: Partial<Record<FindingAction, Href>> = {
    openLog: `/manager/drivers/${driverId}/logs?date=${date}`,
    openDriver: `/manager/drivers/${driverId}`,
    openTruck: `/manager/vehicles/${vehicleId}`,
  };

  const runAction = (action: FindingAction): void => {
    const href = hrefByAction[action];
    if (action === 'remind') return reminder.run([id]);
    if (!href) return setSheet(action);
    onClose();
    router.push(href);
  };

  if (sheet === 'assign' && evidence.kind === 'unassigned_driving')
    return (
      <ResolveDriveSheet drive={evidence.drive} suggestedDriverId={evidence.suggestedDriverId} onClose={onClose} />
    );
  if (sheet === 'updateDates' && driver) return <ProfileSheet user={driver} onClose={onClose} />;
  if (sheet === 'review' || sheet === 'dismiss' || sheet === 'reopen')
    return <DecisionSheet decision={sheet} findingIds={[id]} onDecided={onClose} onClose={() => setSheet(null)} />;

  const footer = mainAction && (
    <>
      <ErrorNotice error={reminder.error} />
      <Row wraps justify="center">
        {otherActions.map((action) => (
          <BadgeButton
            key={action}
            color={COLOR.accent}
            label={t(`findings.actions.${action}`)}
            onPress={() => runAction(action)}
          />
        ))}
      </Row>
      <Button
        label={t(`findings.actions.${mainAction}`)}
        isBusy={reminder.isRunning}
        onPress={() => runAction(mainAction)}
      />
    </>
  );
  return (
    <ModalSheet title={t('findings.finding')} footer={footer} onClose={onClose}>
      <ListCard>
        <FindingRow finding={finding} />
        {decisions.map(({ state, note, authorName, at }, index) => (
          <ListRow
            key={index}
            title={note}
            detail={joinDetails(t(`findings.states.${state}`), authorName, formatter.formatDateTime(at))}
          />
        ))}
      </ListCard>
      <EvidenceView finding={finding} />
    </ModalSheet>
  );
}
