import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useManagerAlerts } from '../../hooks/useCompanyState';
import { useOwnRecords } from '../../hooks/useOwnRecords';
import { filterUnreadByDriver } from '../../lib/messages/messageActions';
import { Badge, Icon, Row, Touchable } from '../common';

function MessagesButton({ unreadCount, href }: { unreadCount: number; href: Href }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('messages.unread', { unreadCount }) : t('messages.title')}
      onPress={() => router.push(href)}
    >
      <Row justify="center">
        {unreadCount > 0 ? (
          <Badge isFilled icon="chatbubble" color={COLOR.accent} label={String(unreadCount)} />
        ) : (
          <Icon name="chatbubble-outline" />
        )}
      </Row>
    </Touchable>
  );
}

/** An owner has it only once another manager has written. */
export function DriverMessagesButton(): ReactNode {
  const { user } = useAccount();
  const messages = useOwnRecords('message').data?.filter(({ driverId }) => driverId === user.id) ?? [];
  if (user.role === 'owner' && messages.length === 0) return null;
  return <MessagesButton unreadCount={filterUnreadByDriver(messages).length} href="/driver/messages" />;
}

export function OfficeMessagesButton(): ReactNode {
  return <MessagesButton unreadCount={useManagerAlerts().unreadMessageCount} href="/manager/messages" />;
}
