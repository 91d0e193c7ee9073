import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SafetyReviewPage } from '../../../src/components/safety/SafetyReviewPage';

export default function SafetyReviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SafetyReviewPage id={id} />;
}
