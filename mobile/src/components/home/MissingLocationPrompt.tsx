import { listMissingLocations, manualLocationSchema, type DutyEvent, type StatusEvent } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { enterMissingLocation } from '../../lib/duty-tracking/driverActions';
import { AppText, Button, NoteSheet, Notice } from '../common';
import { EntryGuard } from '../status/EntryGuard';

/** 49 CFR 395 Appendix A 4.6.1.4(d): asks for the location of each automatic status change that has none. */
export function MissingLocationPrompt({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const account = useAccount();
  const [editedEvent, setEditedEvent] = useState<StatusEvent | null>(null);
  const latestEvent = listMissingLocations(events).at(-1);
  if (!latestEvent) return null;

  const describeEvent = ({ status, startAt }: StatusEvent): string =>
    t('status.missingLocationText', { status: t(`status.names.${status}`), time: formatter.formatDateTime(startAt) });
  const closeSheet = (): void => setEditedEvent(null);
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      title={t('status.missingLocation')}
      text={describeEvent(latestEvent)}
    >
      <Button variant="secondary" label={t('status.addLocation')} onPress={() => setEditedEvent(latestEvent)} />
      {editedEvent && (
        <EntryGuard onCancel={closeSheet}>
          <NoteSheet
            title={t('status.missingLocation')}
            label={t('status.location')}
            submitLabel={t('common.save')}
            noteSchema={manualLocationSchema}
            onSubmit={(location) => enterMissingLocation(services, account, editedEvent, location)}
            onClose={closeSheet}
          >
            <AppText>{describeEvent(editedEvent)}</AppText>
          </NoteSheet>
        </EntryGuard>
      )}
    </Notice>
  );
}
