import { compareTrueFirst, type Message } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Column, EmptyState } from '../common';
import { MessageBubble, type ListedMessage } from './MessageBubble';

interface MessageListProps {
  messages: ListedMessage[];
  isDriverSide: boolean;
  renderActions?: (message: Message) => ReactNode;
  onEndReached: () => void;
}

/** Newest first. Unsent messages have no `seq` yet, and keep their order. */
function compareMessages(left: Message, right: Message): number {
  return compareTrueFirst(left.seq === 0, right.seq === 0) || right.seq - left.seq;
}

export function MessageList({ messages, isDriverSide, renderActions, onEndReached }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  if (messages.length === 0)
    return (
      <Column grows>
        <EmptyState icon="chatbubble-outline" title={t('messages.empty')} />
      </Column>
    );
  return (
    <FlatList
      inverted
      data={[...messages].sort(compareMessages)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MessageBubble message={item} isOwnSide={item.isFromDriver === isDriverSide}>
          {renderActions?.(item)}
        </MessageBubble>
      )}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
