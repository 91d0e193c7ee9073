import { annotationSchema, findInterruptedRest, type DutyEvent } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { offerDriveToCoDriver } from '../../lib/log-edits/recordLogEdit';
import { AppText, ListCard, NoteSheet, showToast, SwitchRow } from '../common';
import { EntryGuard } from '../status/EntryGuard';

interface ReassignmentSheetProps {
  event: DutyEvent;
  events: DutyEvent[];
  onClose: () => void;
}

/** Offers the automatic driving of `event` to the co-driver. */
export function ReassignmentSheet({ event, events, onClose }: ReassignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const restStatus = findInterruptedRest(events, event);
  const [restoresRest, setRestoresRest] = useState(false);

  const offerDrive = async (annotation: string): Promise<void> => {
    await offerDriveToCoDriver(services, account, event.id, annotation, restoresRest);
    showToast(t('team.offerSent'));
  };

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
        <AppText>{t(restoresRest ? 'team.reassignRestText' : 'team.reassignText')}</AppText>
        {restStatus && (
          <ListCard>
            <SwitchRow
              title={t('team.restoreRest', { status: t(`status.names.${restStatus}`) })}
              value={restoresRest}
              onChange={setRestoresRest}
            />
          </ListCard>
        )}
      </NoteSheet>
    </EntryGuard>
  );
}
