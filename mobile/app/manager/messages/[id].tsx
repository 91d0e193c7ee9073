import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ConversationPage } from '../../../src/components/messages/ConversationPage';

export default function ConversationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConversationPage key={id} driverId={id} />;
}
