import { safetyNoteSchema, type SafetyEvent } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LoadingPlaceholder, NoteSheet, ScreenLayout } from '../../../src/components/common';
import { SafetyEventDetails } from '../../../src/components/safety/SafetyEventDetails';
import { useAccount } from '../../../src/hooks/useAccount';
import { useOwnRecords } from '../../../src/hooks/useOwnRecords';
import { useServices } from '../../../src/hooks/useServices';
import { enqueueRecord } from '../../../src/lib/records/queueRows';

export default function DriverSafetyEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const { user } = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useOwnRecords('safetyEvent', { id }).data?.[0];
  const [isCommenting, setIsCommenting] = useState(false);

  const saveComment = (payload: SafetyEvent): Promise<void> =>
    database.runTransaction((transaction) =>
      enqueueRecord(transaction, {
        kind: 'safetyEvent',
        ownerId: user.id,
        recordId: id,
        occurredAt: payload.at,
        payload,
      }),
    );

  return (
    <ScreenLayout
      title={t('safety.event')}
      footer={event && <Button label={t('safety.comment')} onPress={() => setIsCommenting(true)} />}
    >
      {event ? <SafetyEventDetails event={event} /> : <LoadingPlaceholder />}
      {event && isCommenting && (
        <NoteSheet
          title={t('safety.comment')}
          label={t('exceptions.annotation')}
          submitLabel={t('common.save')}
          noteSchema={safetyNoteSchema}
          onSubmit={(driverComment) => saveComment({ ...event, driverComment })}
          onClose={() => setIsCommenting(false)}
        />
      )}
    </ScreenLayout>
  );
}
