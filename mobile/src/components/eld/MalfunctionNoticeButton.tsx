import { compareEvents, describeMalfunction, joinDetails, joinLines, type FaultCode } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useEnglishContext } from '../../hooks/useInspection';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useOwnRecords } from '../../hooks/useOwnRecords';
import { useServices } from '../../hooks/useServices';
import { listStoredFaultEvents } from '../../lib/database/eventRows';
import { DRIVER_LOG_TOPICS } from '../../lib/duty-log/readDriverLog';
import { sendMessages } from '../../lib/messages/messageActions';
import { Button, ErrorNotice, Notice } from '../common';

/** Sends the written notice that 49 CFR 395.34(a)(1) requires within 24 hours. */
export function MalfunctionNoticeButton({ faultCodes }: { faultCodes: FaultCode[] }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const english = useEnglishContext();
  const { user } = useAccount();
  const faultEvents = useLocalQuery(['faultEvents'], DRIVER_LOG_TOPICS, listStoredFaultEvents).data ?? [];
  const startEvents = faultCodes.flatMap((code) =>
    faultEvents
      .filter(({ status, faultCode }) => status === 'MALFUNCTION' && faultCode === code)
      .sort(compareEvents)
      .slice(-1),
  );
  const notice = useOwnRecords('message').data?.find(
    ({ kind, writtenAt }) => kind === 'malfunctionNotice' && startEvents.every(({ startAt }) => startAt <= writtenAt),
  );

  const sending = useAsyncAction(() => {
    const lines = startEvents.map(({ faultCode, unitNumber, startAt }) =>
      joinDetails(
        describeMalfunction(english.t, faultCode ?? ''),
        unitNumber && english.t('vehicles.truck', { unitNumber }),
        english.formatter.formatFullDateTime(startAt),
      ),
    );
    return sendMessages(services, user, [user.id], {
      kind: 'malfunctionNotice',
      text: joinLines(english.t('officer.malfunctionNotice'), ...lines),
    });
  });
  if (startEvents.length === 0) return null;
  if (notice)
    return (
      <Notice
        tone="success"
        text={
          notice.syncState === 'synced'
            ? t('findings.noticeSent', { time: formatter.formatDateTime(notice.writtenAt) })
            : t(`messages.states.${notice.syncState}`)
        }
      />
    );
  return (
    <>
      <ErrorNotice error={sending.error} />
      <Button icon="send-outline" label={t('messages.sendNotice')} isBusy={sending.isRunning} onPress={sending.run} />
    </>
  );
}
