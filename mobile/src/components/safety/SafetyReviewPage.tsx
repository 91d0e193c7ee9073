import { auditRoutes, safetyNoteSchema, safetyRoutes } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanCall } from '../../hooks/useAccess';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useDriverOptions } from '../../hooks/useNames';
import { useMutationSender, useServerQuery } from '../../hooks/useServerQuery';
import { useServerSource } from '../../hooks/useServerSource';
import { Button, ConfirmSheet, ErrorNotice, NoteSheet, OptionSheet, QueryView, Row, ScreenLayout } from '../common';
import { ArchiveButton } from '../reports/ArchiveButton';
import { SafetyEventDetails } from './SafetyEventDetails';

export function SafetyReviewPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getSource = useServerSource();
  const canCall = useCanCall();
  const canReview = canCall(safetyRoutes.review);
  const sendMutation = useMutationSender();
  const query = useServerQuery(safetyRoutes.get, { params: { id } });
  const driverOptions = useDriverOptions();
  const [sheet, setSheet] = useState<'coaching' | 'dismissal' | 'driver' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const dismissEvent = (): Promise<unknown> =>
    sendMutation(safetyRoutes.review, { params: { id }, body: { state: 'dismissed' } });
  const dismissal = useAsyncAction(dismissEvent);
  const correction = useAsyncAction((driverId: string | null) =>
    sendMutation(safetyRoutes.correctDriver, { params: { id }, body: { driverId } }),
  );

  const footer = query.data && canReview && (
    <>
      <ErrorNotice error={dismissal.error ?? correction.error} />
      <Row>
        <Button
          grows
          variant="secondary"
          label={t('safety.dismiss')}
          disabled={query.data.state === 'dismissed'}
          isBusy={dismissal.isRunning}
          onPress={query.data.state === 'coached' ? () => setSheet('dismissal') : dismissal.run}
        />
        <Button grows label={t('safety.markCoached')} onPress={() => setSheet('coaching')} />
      </Row>
    </>
  );

  return (
    <ScreenLayout title={t('safety.event')} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>{(event) => <SafetyEventDetails event={event} />}</QueryView>
      {query.data?.type === 'collision' && (
        <ArchiveButton
          label={t('auditArchive.incident')}
          fileName={`Incident-${formatter.getCalendarDate(query.data.at)}.zip`}
          getSource={() => getSource(auditRoutes.getIncidentArchive, { params: { id } })}
        />
      )}
      {query.data && canReview && (
        <Button
          variant="link"
          label={t('safety.changeDriver')}
          isBusy={correction.isRunning}
          onPress={() => setSheet('driver')}
        />
      )}
      {sheet === 'driver' && (
        <OptionSheet
          label={t('safety.changeDriver')}
          options={[{ value: null, label: t('drivers.unknown') }, ...driverOptions]}
          value={query.data?.driverId}
          onChange={correction.run}
          onClose={closeSheet}
        />
      )}
      {sheet === 'dismissal' && (
        <ConfirmSheet
          title={t('safety.dismissTitle')}
          text={t('safety.dismissText')}
          confirmLabel={t('safety.dismiss')}
          onConfirm={dismissEvent}
          onClose={closeSheet}
        />
      )}
      {sheet === 'coaching' && (
        <NoteSheet
          title={t('safety.markCoached')}
          label={t('safety.coachingNote')}
          submitLabel={t('common.save')}
          noteSchema={safetyNoteSchema}
          onSubmit={(coachingNote) =>
            sendMutation(safetyRoutes.review, { params: { id }, body: { state: 'coached', coachingNote } })
          }
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
