import { hasDeclinedDrive, parseTimeRange, type Drive, type DutyEvent } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFleet } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreviewEvents, useUnclaimedDrives } from '../../hooks/useLogEdits';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { declineDrive } from '../../lib/duty-tracking/driverActions';
import { describeDrive } from '../../lib/log-edits/describeDrive';
import { buildValidChange, claimDrive, planClaim } from '../../lib/log-edits/recordLogEdit';
import { getDeclinedDriveIds } from '../../lib/log-edits/unassignedDrives';
import { catchRefusal } from '../../utils/catchRefusal';
import { Button, ConfirmSheet, ErrorNotice, Notice, QueryView, Row, useFailureToast } from '../common';
import { ChangePreviewView } from '../log-edits/ChangePreviewView';
import { EntryGuard } from '../status/EntryGuard';

function ClaimSheet({ drive, onClose }: { drive: Drive; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const fleet = useFleet();
  const annotation = t('unassigned.presets.claim');

  const renderPreview = (events: DutyEvent[]): ReactNode => {
    const { result, refusal } = catchRefusal(() =>
      buildValidChange(services, account, events, {
        planChange: planClaim(fleet, drive, annotation),
        claimedDrive: drive,
      }),
    );
    return result ? <ChangePreviewView events={events} change={result.change} /> : <ErrorNotice error={refusal} />;
  };

  return (
    <EntryGuard onCancel={onClose}>
      <ConfirmSheet
        title={t('unassigned.claimTitle')}
        text={t('unassigned.claimText')}
        confirmLabel={t('unassigned.confirmClaim')}
        onConfirm={() => claimDrive(services, account, drive, annotation)}
        onClose={onClose}
      >
        <QueryView query={usePreviewEvents(parseTimeRange(drive))}>{renderPreview}</QueryView>
      </ConfirmSheet>
    </EntryGuard>
  );
}

/** Asks whether `drive` is the signed-in driver's. */
export function DriveQuestion({ drive, onDecline }: { drive: Drive; onDecline?: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isClaiming, setIsClaiming] = useState(false);
  return (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      title={t('unassigned.question')}
      text={describeDrive(formatter, drive)}
    >
      <Row>
        {onDecline && <Button grows variant="secondary" label={t('unassigned.notMine')} onPress={onDecline} />}
        <Button grows variant="secondary" label={t('unassigned.mine')} onPress={() => setIsClaiming(true)} />
      </Row>
      {isClaiming && <ClaimSheet drive={drive} onClose={() => setIsClaiming(false)} />}
    </Notice>
  );
}

/** Asks about the selected vehicle's unassigned driving, one period at a time. `events` are the driver's recent ones. */
export function UnassignedDrivePrompt({ events }: { events: DutyEvent[] }): ReactNode {
  const reportFailure = useFailureToast();
  const services = useServices();
  const account = useAccount();
  const [declinedIds] = useStoredValue(getDeclinedDriveIds(account.user.id));
  const drive = useUnclaimedDrives().find(({ id }) => !declinedIds?.includes(id) && !hasDeclinedDrive(events, id));
  if (!drive || declinedIds === undefined) return null;
  return (
    <DriveQuestion
      key={drive.id}
      drive={drive}
      onDecline={() => reportFailure(declineDrive(services, account, drive))}
    />
  );
}
