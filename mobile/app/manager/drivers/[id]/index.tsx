import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DriverPage } from '../../../../src/components/drivers/DriverPage';

export default function DriverScreen(): ReactNode {
  const { id, listedIds } = useLocalSearchParams<{ id: string; listedIds?: string }>();
  return <DriverPage key={id} initialId={id} listedIds={listedIds?.split(',')} />;
}
