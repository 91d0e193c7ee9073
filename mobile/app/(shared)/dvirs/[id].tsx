import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DvirPage } from '../../../src/components/dvir/DvirPage';

export default function DvirScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DvirPage id={id} />;
}
