import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ShipmentPage } from '../../src/components/shipments/ShipmentPage';

export default function ShipmentScreen(): ReactNode {
  const { number } = useLocalSearchParams<{ number: string }>();
  return <ShipmentPage number={number} />;
}
