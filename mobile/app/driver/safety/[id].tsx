import { getFullName, safetyNoteSchema, toTimestamp, type SafetyEvent, type SafetyNote } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LoadingPlaceholder, NoteSheet, Notice, ScreenLayout } from '../../../src/components/common';
import { SafetyEventDetails } from '../../../src/components/safety/SafetyEventDetails';
import { useAccount } from '../../../src/hooks/useAccount';
import { useOwnRecords } from '../../../src/hooks/useOwnRecords';
import { useServices } from '../../../src/hooks/useServices';
import { enqueueRecord } from '../../../src/lib/records/queueRows';

export default function DriverSafetyEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock, database } = useServices();
  const { user } = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  const events = useOwnRecords('safetyEvent', { id }).data;
  const event = events?.[0];
  const [isCommenting, setIsCommenting] = useState(false);

  const saveComment = (commentedEvent: SafetyEvent, text: string): Promise<void> => {
    const note: SafetyNote = {
      kind: 'comment',
      authorName: getFullName(user),
      writtenAt: toTimestamp(clock.now()),
      text,
    };
    const payload = { ...commentedEvent, driverComment: text, notes: [...commentedEvent.notes, note] };
    return database.runTransaction((transaction) =>
      enqueueRecord(transaction, {
        kind: 'safetyEvent',
        ownerId: user.id,
        recordId: id,
        occurredAt: payload.at,
        payload,
      }),
    );
  };

  return (
    <ScreenLayout
      title={t('safety.event')}
      footer={event && <Button label={t('safety.comment')} onPress={() => setIsCommenting(true)} />}
    >
      {!events && <LoadingPlaceholder />}
      {events && !event && <Notice text={t('safety.notYours')} />}
      {event && <SafetyEventDetails event={event} />}
      {event && isCommenting && (
        <NoteSheet
          title={t('safety.comment')}
          label={t('exceptions.annotation')}
          submitLabel={t('common.save')}
          noteSchema={safetyNoteSchema}
          onSubmit={(text) => saveComment(event, text)}
          onClose={() => setIsCommenting(false)}
        />
      )}
    </ScreenLayout>
  );
}
