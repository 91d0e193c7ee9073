import { findClosingEvent, listDrives, listDrivingPeriods, type DutyEvent } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Button, ModalSheet, Notice } from '../common';
import { DriveReturnSheet } from './DriveReturnSheet';
import type { EditTarget } from './editTarget';
import { ReassignmentSheet } from './ReassignmentSheet';

interface AutomaticDrivingSheetProps {
  event: DutyEvent;
  events: DutyEvent[];
  onEdit: (target: EditTarget) => void;
  onClose: () => void;
}

/** Explains what is fixed about automatic driving, and offers what can still change. */
export function AutomaticDrivingSheet({ event, events, onEdit, onClose }: AutomaticDrivingSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const account = useAccount();
  const [step, setStep] = useState<'options' | 'reassignment' | 'return'>('options');
  const period = listDrivingPeriods(events).find(({ id }) => id === event.drivingPeriodId);
  const closingEvent = period && findClosingEvent(events, period);
  const gap = closingEvent?.status === 'ENGINE_DATA_GAP' ? closingEvent : undefined;
  const canReassign =
    event.coDriverId !== null &&
    event.driverId === account.user.id &&
    listDrives(events).some(({ id }) => id === event.drivingPeriodId);

  const openForm = (target: EditTarget): void => {
    onClose();
    onEdit(target);
  };
  const isClaimed = events.some(
    ({ drivingPeriodId, origin }) => drivingPeriodId === event.drivingPeriodId && origin === 'unassigned',
  );
  const canReturn = isClaimed && event.driverId === account.user.id;

  if (step === 'reassignment') return <ReassignmentSheet event={event} events={events} onClose={onClose} />;
  if (step === 'return') return <DriveReturnSheet event={event} onClose={onClose} />;

  return (
    <ModalSheet title={t('edits.automatic.title')} onClose={onClose}>
      <AppText>{t('edits.automatic.text')}</AppText>
      {gap && (
        <Notice tone="warning" text={t('edits.automatic.gap', { time: formatter.formatDateTime(gap.startAt) })}>
          <Button
            variant="secondary"
            label={t('edits.automatic.fixGap')}
            onPress={() => openForm({ startAt: gap.startAt })}
          />
        </Notice>
      )}
      {canReassign && (
        <Button
          variant="secondary"
          icon="people-outline"
          label={t('team.reassign')}
          onPress={() => setStep('reassignment')}
        />
      )}
      {canReturn && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('unassigned.return')}
          onPress={() => setStep('return')}
        />
      )}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('edits.automatic.editNote')}
        onPress={() => openForm({ eventId: event.id })}
      />
    </ModalSheet>
  );
}
