import { annotationSchema, findClosingEvent, listDrives, listDrivingPeriods, type DutyEvent } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { offerDriveToCoDriver } from '../../lib/log-edits/recordLogEdit';
import { AppText, Button, ModalSheet, NoteSheet, Notice, showToast } from '../common';
import { EntryGuard } from '../status/EntryGuard';
import type { EditTarget } from './editTarget';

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
  const services = useServices();
  const account = useAccount();
  const [isReassigning, setIsReassigning] = useState(false);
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
  const offerDrive = (annotation: string): Promise<void> =>
    offerDriveToCoDriver(services, account, event.id, annotation).then(() => showToast(t('team.offerSent')));

  if (isReassigning) {
    return (
      <EntryGuard onCancel={onClose}>
        <NoteSheet
          title={t('team.reassign')}
          label={t('edits.annotation')}
          submitLabel={t('team.confirmReassign')}
          noteSchema={annotationSchema}
          presets={[t('team.presets.forgot')]}
          onSubmit={offerDrive}
          onClose={onClose}
        >
          <AppText>{t('team.reassignText')}</AppText>
        </NoteSheet>
      </EntryGuard>
    );
  }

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
          onPress={() => setIsReassigning(true)}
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
