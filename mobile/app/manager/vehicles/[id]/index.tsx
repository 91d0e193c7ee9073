import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VehiclePage } from '../../../../src/components/assets/VehiclePage';

export default function VehicleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VehiclePage id={id} />;
}
