import { safetyNoteSchema, safetyRoutes } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMutationSender, useServerQuery } from '../../hooks/useServerQuery';
import { Button, ErrorNotice, NoteSheet, QueryView, Row, ScreenLayout } from '../common';
import { SafetyEventDetails } from './SafetyEventDetails';

export function SafetyReviewPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const query = useServerQuery(safetyRoutes.get, { params: { id } });
  const [isCoaching, setIsCoaching] = useState(false);
  const dismissal = useAsyncAction(() =>
    sendMutation(safetyRoutes.review, { params: { id }, body: { state: 'dismissed' } }),
  );

  const footer = query.data && (
    <>
      <ErrorNotice error={dismissal.error} />
      <Row>
        <Button
          grows
          variant="secondary"
          label={t('safety.dismiss')}
          disabled={query.data.state === 'dismissed'}
          isBusy={dismissal.isRunning}
          onPress={dismissal.run}
        />
        <Button grows label={t('safety.markCoached')} onPress={() => setIsCoaching(true)} />
      </Row>
    </>
  );

  return (
    <ScreenLayout title={t('safety.event')} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>{(event) => <SafetyEventDetails event={event} />}</QueryView>
      {isCoaching && (
        <NoteSheet
          title={t('safety.markCoached')}
          label={t('safety.coachingNote')}
          submitLabel={t('common.save')}
          noteSchema={safetyNoteSchema}
          onSubmit={(coachingNote) =>
            sendMutation(safetyRoutes.review, { params: { id }, body: { state: 'coached', coachingNote } })
          }
          onClose={() => setIsCoaching(false)}
        />
      )}
    </ScreenLayout>
  );
}
