import { annotationSchema, type DutyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { requestDriveReturn } from '../../lib/log-edits/recordLogEdit';
import { AppText, NoteSheet, showToast } from '../common';
import { EntryGuard } from '../status/EntryGuard';

/** Returns the claimed drive of `event` to the unidentified profile. */
export function DriveReturnSheet({ event, onClose }: { event: DutyEvent; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();

  const returnDrive = async (annotation: string): Promise<void> => {
    await requestDriveReturn(services, account, event.id, annotation);
    showToast(t('unassigned.returnSent'));
  };

  return (
    <EntryGuard onCancel={onClose}>
      <NoteSheet
        title={t('unassigned.return')}
        label={t('edits.annotation')}
        submitLabel={t('unassigned.confirmReturn')}
        noteSchema={annotationSchema}
        onSubmit={returnDrive}
        onClose={onClose}
      >
        <AppText>{t('unassigned.returnText')}</AppText>
      </NoteSheet>
    </EntryGuard>
  );
}
