import { MAX_MESSAGE_LENGTH, type Message } from '@dutyline/core';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorNotice, loadNextPage, QueryView, Row } from '../../src/components/common';
import { MessageForm } from '../../src/components/messages/MessageForm';
import { MessageList } from '../../src/components/messages/MessageList';
import { useAccount } from '../../src/hooks/useAccount';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useDutyView } from '../../src/hooks/useDutyView';
import { useIsScreenVisible } from '../../src/hooks/useIsScreenVisible';
import { useOwnRecords } from '../../src/hooks/useOwnRecords';
import { useServices } from '../../src/hooks/useServices';
import { filterUnreadByDriver, markMessagesRead, sendMessages } from '../../src/lib/messages/messageActions';
import { runInBackground } from '../../src/utils/logging';

function LoadAnswerButtons({ load }: { load: Message }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { user } = useAccount();
  const [summary = ''] = load.text.split('\n');
  const answering = useAsyncAction((kind: 'acceptance' | 'refusal') => {
    const text = `${t(`messages.answers.${kind}`)}: ${summary}`.slice(0, MAX_MESSAGE_LENGTH);
    return sendMessages(services, user, [user.id], { kind, answeredId: load.id, text });
  });
  return (
    <>
      <Row>
        <Button
          grows
          variant="secondary"
          label={t('messages.answers.refusal')}
          onPress={() => answering.run('refusal')}
        />
        <Button grows label={t('messages.answers.acceptance')} onPress={() => answering.run('acceptance')} />
      </Row>
      <ErrorNotice error={answering.error} />
    </>
  );
}

function OwnConversation(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const driverId = useAccount().user.id;
  const query = useOwnRecords('message');
  const messages = query.data?.filter((message) => message.driverId === driverId) ?? [];
  const shownUnreadCount = useIsScreenVisible() ? filterUnreadByDriver(messages).length : 0;
  useEffect(() => {
    if (shownUnreadCount > 0)
      runInBackground(services.adapters.logger, 'marking messages as read', markMessagesRead(services, driverId));
  }, [services, driverId, shownUnreadCount]);

  const renderActions = (message: Message): ReactNode => {
    if (message.kind === 'reminder')
      return (
        <Button
          variant="secondary"
          label={t('inspection.readiness')}
          onPress={() => router.push('/driver/readiness')}
        />
      );
    return (
      message.kind === 'load' &&
      !messages.some(({ answeredId }) => answeredId === message.id) && <LoadAnswerButtons load={message} />
    );
  };
  return (
    <QueryView query={query}>
      {() => (
        <MessageList
          isDriverSide
          messages={messages}
          renderActions={renderActions}
          onEndReached={() => loadNextPage(query)}
        />
      )}
    </QueryView>
  );
}

export default function DriverMessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { user } = useAccount();
  const { operatorId, operatorStatus, isRolling } = useDutyView();
  const isDriving = operatorId === user.id && (isRolling || operatorStatus === 'D');
  return (
    <MessageForm
      title={t('messages.office')}
      isHidden={isDriving}
      onSend={(content) => sendMessages(services, user, [user.id], content)}
    >
      {isDriving ? (
        <EmptyState
          icon="hand-left-outline"
          title={t(isRolling ? 'status.stopFirst' : 'status.changeFirst')}
          text={t('messages.whileDriving')}
        />
      ) : (
        <OwnConversation />
      )}
    </MessageForm>
  );
}
