import {
  expandToLogDays,
  getLogSettings,
  joinDetails,
  listDatesToCertifyFirst,
  listEditHistory,
  parseTimeRange,
  type DutyEvent,
  type EditRequest,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreviewEvents } from '../../hooks/useLogEdits';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useServices } from '../../hooks/useServices';
import { answerEditRequest } from '../../lib/log-edits/recordLogEdit';
import { Badge, Button, ConfirmSheet, ErrorNotice, ListRow, QueryView, Row } from '../common';
import { CertifySheet } from './CertifySheet';
import { ChangePreviewView } from './ChangePreviewView';
import { ChangeSummary } from './ChangeSummary';

function AcceptanceSheet({
  request,
  events,
  onClose,
}: {
  request: EditRequest;
  events: DutyEvent[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const settings = useLogSettings();
  const uncertifiedDates = listDatesToCertifyFirst(events, request, settings);
  if (uncertifiedDates.length > 0)
    return (
      <CertifySheet
        dates={uncertifiedDates}
        reason={t('editRequests.certifyFirst')}
        onCertified={() => undefined}
        onClose={onClose}
      />
    );

  return (
    <ConfirmSheet
      title={t('editRequests.acceptTitle')}
      text={request.annotation}
      confirmLabel={t('editRequests.confirmAccept')}
      onConfirm={() => answerEditRequest(services, account, request, true)}
      onClose={onClose}
    >
      <ChangePreviewView events={events} change={request.proposed} />
    </ConfirmSheet>
  );
}

interface EditRequestRowProps {
  request: EditRequest;
  canReject: boolean;
  onRejected: () => void;
}

function PendingRequest({ request, canReject, onRejected }: EditRequestRowProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const [isAccepting, setIsAccepting] = useState(false);
  const rejection = useAsyncAction(() => answerEditRequest(services, account, request, false).then(onRejected));
  const { proposed } = request;

  return (
    <QueryView query={usePreviewEvents(parseTimeRange(proposed))}>
      {(events) => (
        <>
          {listEditHistory(events, expandToLogDays(proposed, getLogSettings(account)))
            .filter(({ id }) => id === request.id)
            .map((entry) => (
              <ChangeSummary key={entry.id} {...entry} />
            ))}
          <ErrorNotice error={rejection.error} />
          <Row>
            <Button
              grows
              variant="secondary"
              label={t('editRequests.reject')}
              disabled={!canReject}
              isBusy={rejection.isRunning}
              onPress={rejection.run}
            />
            <Button grows label={t('editRequests.accept')} onPress={() => setIsAccepting(true)} />
          </Row>
          {isAccepting && <AcceptanceSheet request={request} events={events} onClose={() => setIsAccepting(false)} />}
        </>
      )}
    </QueryView>
  );
}

export function EditRequestRow(props: EditRequestRowProps): ReactNode {
  const { request } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { kind, state, proposed, proposerName, annotation } = request;
  return (
    <ListRow
      title={t(`editRequests.kinds.${kind}`, { date: formatter.formatDate(formatter.getLogDate(proposed.startAt)) })}
      detail={joinDetails(proposerName, annotation)}
      trailing={state !== 'pending' && <Badge label={t(`editRequests.states.${state}`)} />}
    >
      {state === 'pending' && <PendingRequest key={request.id} {...props} />}
    </ListRow>
  );
}
