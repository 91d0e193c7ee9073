import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DriverPage } from '../../../../src/components/drivers/DriverPage';

export default function DriverScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DriverPage id={id} />;
}
