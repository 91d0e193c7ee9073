import { driverRoutes, getSilenceReason, mergeById, messageRoutes } from '@dutyline/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanCall } from '../../hooks/useAccess';
import { useAccount } from '../../hooks/useAccount';
import { useRefetchOnAlerts } from '../../hooks/useCompanyState';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useNames } from '../../hooks/useNames';
import { useOwnRecords } from '../../hooks/useOwnRecords';
import { usePagedServerQuery, useServerQuery } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { sendMessages } from '../../lib/messages/messageActions';
import { enqueueNow } from '../../lib/records/enqueueNow';
import { runInBackground } from '../../utils/logging';
import { Column, ErrorNotice, LoadingPlaceholder, loadNextPage, Notice } from '../common';
import { CallButton } from './CallButton';
import type { ListedMessage } from './MessageBubble';
import { MessageForm } from './MessageForm';
import { MessageList } from './MessageList';

/** The office's side of one driver's conversation. */
export function ConversationPage({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { user } = useAccount();
  const { findDriver, getDriverName } = useNames();
  const canCall = useCanCall();
  const canSend = canCall(messageRoutes.send);
  const driver = findDriver(driverId);
  const silenceReason = getSilenceReason(
    useServerQuery(driverRoutes.get, { params: { id: driverId } }).data?.currentStatus?.status,
  );
  const query = usePagedServerQuery(messageRoutes.list, (offset) => ({ params: { id: driverId }, query: { offset } }));
  useRefetchOnAlerts(query.refetch);

  const serverMessages = query.data ?? [];
  const lastSeq = serverMessages[0]?.seq ?? 0;
  const newOwnMessages = (useOwnRecords('message').data ?? []).filter(
    (message) => message.driverId === driverId && (message.syncState !== 'synced' || message.seq > lastSeq),
  );
  const showsUnread =
    useIsScreenVisible() &&
    canSend &&
    serverMessages.some(({ isFromDriver, readAt }) => isFromDriver && readAt === null);
  useEffect(() => {
    if (showsUnread)
      runInBackground(
        services.adapters.logger,
        'marking messages as read',
        enqueueNow(services, 'messageReceipt', user.id, { driverId, lastSeq, state: 'read' }),
      );
  }, [services, user.id, driverId, lastSeq, showsUnread]);

  return (
    <MessageForm
      title={getDriverName(driverId)}
      headerAction={driver && <CallButton driver={driver} />}
      isHidden={!canSend || driver?.active === false}
      onSend={(content) => sendMessages(services, user, [driverId], content)}
    >
      <ErrorNotice error={query.error} />
      {query.isPending ? (
        <Column grows>
          <LoadingPlaceholder />
        </Column>
      ) : (
        <MessageList
          isDriverSide={false}
          messages={mergeById<ListedMessage>(newOwnMessages, serverMessages)}
          onEndReached={() => loadNextPage(query)}
        />
      )}
      {silenceReason && <Notice icon="volume-mute-outline" text={t(`messages.silence.${silenceReason}`)} />}
    </MessageForm>
  );
}
