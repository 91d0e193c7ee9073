import { messageRoutes, type Conversation } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Button,
  DetailRow,
  PagedRecordList,
  ScreenLayout,
  SplitView,
} from '../../../src/components/common';
import { ConversationPage } from '../../../src/components/messages/ConversationPage';
import { COLOR } from '../../../src/constants/theme';
import { useCanCall } from '../../../src/hooks/useAccess';
import { useRefetchOnAlerts } from '../../../src/hooks/useCompanyState';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useNames } from '../../../src/hooks/useNames';
import { usePagedServerQuery } from '../../../src/hooks/useServerQuery';

export default function ConversationsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName } = useNames();
  const canCall = useCanCall();
  const canSend = canCall(messageRoutes.send);
  const query = usePagedServerQuery(messageRoutes.listConversations, (offset) => ({ query: { offset } }));
  useRefetchOnAlerts(query.refetch);

  const renderRow = ({ lastMessage: { driverId, text, writtenAt }, unreadCount }: Conversation): ReactElement => (
    <DetailRow
      title={getDriverName(driverId)}
      detail={formatter.formatDateTime(writtenAt)}
      trailing={unreadCount > 0 && <Badge isFilled color={COLOR.accent} label={String(unreadCount)} />}
      href={`/manager/messages/${driverId}`}
      element={<ConversationPage driverId={driverId} />}
    >
      <AppText numberOfLines={1}>{text || t('photos.title')}</AppText>
    </DetailRow>
  );
  return (
    <SplitView placeholder={{ icon: 'chatbubble-outline', title: t('common.chooseFromList') }}>
      <ScreenLayout
        scrolls={false}
        title={t('messages.title')}
        footer={
          canSend && (
            <Button
              icon="create-outline"
              label={t('messages.new')}
              onPress={() => router.push('/manager/messages/new')}
            />
          )
        }
      >
        <PagedRecordList
          query={query}
          getKey={({ lastMessage }) => lastMessage.driverId}
          renderRow={renderRow}
          emptyState={{ icon: 'chatbubble-outline', title: t('messages.empty') }}
        />
      </ScreenLayout>
    </SplitView>
  );
}
